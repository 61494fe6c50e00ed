import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { BUNDLED_FEE_TABLES, UNKNOWN_FEES } from '@naranhi/domain';
import { buildFeeChanges } from '../../dev/fixtures/fees.js';
import { startModule } from '../../src/modules/fees/startup.js';
import { startTestServer } from '../support/testServer.js';

const { database, dependencies, createClient } = await startTestServer();
const familyClient = await createClient();
const operatorClient = await createClient('operator');
const bundledTable = BUNDLED_FEE_TABLES.find(({ year }) => year === 2027);

async function getFeeTable(year) {
  const { items } = (await familyClient.get('/fee-tables')).json();
  return items.find((feeTable) => feeTable.year === year);
}

beforeEach(async () => {
  await database.query('TRUNCATE fee_tables, operator_actions');
  await startModule(dependencies);
});

test('serves the bundled tables without a seed', async () => {
  assert.deepEqual(await getFeeTable(2027), { ...bundledTable, editedAt: null });
});

test('a correction replaces its section and keeps the others', async () => {
  const changes = buildFeeChanges();

  await operatorClient.patch('/fee-tables/2027', changes);

  assert.deepEqual((await getFeeTable(2027)).fees, { ...bundledTable.fees, ...changes.fees });
});

test('an edit survives a server start', async () => {
  await operatorClient.patch('/fee-tables/2027', { status: 'promulgated' });

  await startModule(dependencies);

  assert.equal((await getFeeTable(2027)).status, 'promulgated');
});

test('a server start updates a table that no operator has edited', async () => {
  await database.query('UPDATE fee_tables SET fees = $1', [UNKNOWN_FEES]);

  await startModule(dependencies);

  assert.deepEqual((await getFeeTable(2027)).fees, bundledTable.fees);
});

test('a new year has no amounts', async () => {
  await operatorClient.put('/fee-tables/2028');

  assert.deepEqual((await getFeeTable(2028)).fees, UNKNOWN_FEES);
});

test('adding an existing year keeps its amounts', async () => {
  const response = await operatorClient.put('/fee-tables/2027');

  assert.deepEqual(response.json().fees, bundledTable.fees);
});

test('logs each operator action', async () => {
  await operatorClient.put('/fee-tables/2028');
  await operatorClient.patch('/fee-tables/2028', buildFeeChanges());

  const { rows } = await database.query(
    'SELECT action, target_id, details FROM operator_actions ORDER BY id',
  );

  assert.deepEqual(rows, [
    { action: 'addFeeTable', targetId: '2028', details: {} },
    { action: 'updateFeeTable', targetId: '2028', details: buildFeeChanges() },
  ]);
});

for (const [amount, errorCode] of [
  [-1, 'out_of_range'],
  [1e12, 'out_of_range'],
  [66_000.5, 'invalid_format'],
  [undefined, 'required'],
]) {
  test(`an amount of ${amount} is a 400 that names the fee`, async () => {
    const response = await operatorClient.patch('/fee-tables/2027', buildFeeChanges({ 3: amount }));

    assert.equal(response.statusCode, 400);
    assert.deepEqual(response.json().fieldErrors, { 'fees.shortStay.3': errorCode });
  });
}

test('editing a year without a table is a 404', async () => {
  const response = await operatorClient.patch('/fee-tables/2040', buildFeeChanges());

  assert.equal(response.statusCode, 404);
});

test('a family account cannot edit a table', async () => {
  const response = await familyClient.patch('/fee-tables/2027', buildFeeChanges());

  assert.equal(response.statusCode, 403);
});
