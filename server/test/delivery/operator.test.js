import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { PAGE_SIZE } from '../../src/database/pagination.js';
import { createDraft } from '../support/applications.js';
import {
  createApplicationWithStatus,
  deliverQueuedFaxes,
  eraseFinishedApplications,
  startDeliveryServer,
} from '../support/delivery.js';

const server = await startDeliveryServer();

async function listOperatorActions() {
  const { rows } = await server.database.query('SELECT action, target_id FROM operator_actions');
  return rows;
}

function runGrantCommand(phone) {
  const scriptPath = fileURLToPath(new URL('../../scripts/grantOperator.js', import.meta.url));
  return spawnSync(process.execPath, [scriptPath, phone], {
    env: { ...process.env, DATABASE_URL: server.config.databaseUrl },
    encoding: 'utf8',
  });
}

test('lists the faxes with one status, each with its attempt history', async () => {
  const { applicationId } = await createApplicationWithStatus(server, 'failed');
  await createApplicationWithStatus(server, 'sent');
  const operator = await server.createClient('operator');

  const { items } = (await operator.get('/faxes?status=failed')).json();

  assert.deepEqual(
    items.map((fax) => fax.applicationId),
    [applicationId],
  );
  assert.deepEqual(
    items[0].attemptHistory.map(({ status }) => status),
    Array(4).fill('failed'),
  );
});

test('shows an operator nothing that identifies the family', async () => {
  const { client, cardId } = await createApplicationWithStatus(server, 'sent');
  const operator = await server.createClient('operator');

  const { body } = await operator.get('/faxes');

  assert.match(body, /전주남부지사/);
  assert.doesNotMatch(body, new RegExp(`김순자|박영호|${cardId}|${client.account.id}`));
});

test('omits drafts from the fax list', async () => {
  await createDraft(await server.createClient());
  const operator = await server.createClient('operator');

  assert.deepEqual((await operator.get('/faxes')).json().items, []);
});

test('pages through faxes that share one update time', async () => {
  await Promise.all(
    Array.from({ length: PAGE_SIZE + 1 }, () => createApplicationWithStatus(server, 'queued')),
  );
  const operator = await server.createClient('operator');

  const firstPage = (await operator.get('/faxes')).json();
  const secondPage = (await operator.get(`/faxes?cursor=${firstPage.nextCursor}`)).json();

  const ids = [...firstPage.items, ...secondPage.items].map((fax) => fax.applicationId);
  assert.deepEqual([ids.length, new Set(ids).size], [PAGE_SIZE + 1, PAGE_SIZE + 1]);
});

test('retries a failed fax and logs the action', async () => {
  const { applicationId, readDelivery } = await createApplicationWithStatus(server, 'failed');
  const operator = await server.createClient('operator');

  await operator.post(`/faxes/${applicationId}/retry`);
  await deliverQueuedFaxes(server);

  assert.equal((await readDelivery()).status, 'sent');
  assert.deepEqual(await listOperatorActions(), [{ action: 'retryFax', targetId: applicationId }]);
});

test('marks a failed fax as retryable until it is erased', async () => {
  await createApplicationWithStatus(server, 'failed');
  const operator = await server.createClient('operator');
  const readIsRetryable = async () => (await operator.get('/faxes')).json().items[0].isRetryable;

  assert.equal(await readIsRetryable(), true);
  await eraseFinishedApplications(server);
  assert.equal(await readIsRetryable(), false);
});

test('does not let an operator send a draft', async () => {
  const draft = await createDraft(await server.createClient());
  const operator = await server.createClient('operator');

  assert.equal((await operator.post(`/faxes/${draft.id}/retry`)).statusCode, 404);
});

test('refuses the fax list to a family', async () => {
  const client = await server.createClient();

  assert.equal((await client.get('/faxes')).statusCode, 403);
});

test('the grant command makes an existing account an operator and logs it', async () => {
  const client = await server.createClient('family', '01000000077');

  runGrantCommand('+82 10-0000-0077');

  assert.equal((await client.get('/account')).json().role, 'operator');
  assert.deepEqual(await listOperatorActions(), [
    { action: 'grantOperator', targetId: client.account.id },
  ]);
});

test('the grant command refuses a number that has no account', () => {
  const { status, stderr } = runGrantCommand('010-0000-0078');

  assert.equal(status, 1);
  assert.match(stderr, /010-0000-0078 has no account/);
});
