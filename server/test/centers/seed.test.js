import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatPhone, SERVICE_TYPES } from '@naranhi/domain';
import { buildCardFields } from '../../dev/fixtures/cards.js';
import seedCenters from '../../dev/seeds/40-centers.js';
import { districts } from '../../src/modules/addresses/regions.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { database } = server;
await seedCenters(server.dependencies);

test('seeds every service type in every district', async () => {
  const { rowCount } = await database.query(
    'SELECT DISTINCT region_code, unnest(types) FROM centers',
  );

  assert.equal(rowCount, districts.length * SERVICE_TYPES.length);
});

test('holds 100 partners after a second run', async () => {
  await seedCenters(server.dependencies);

  const { count } = await database.queryRow('SELECT count(*) FROM centers WHERE is_partner');
  assert.equal(count, 100);
});

test('seeds several partners within 3 km of the sample card', async () => {
  const { lat, lng } = buildCardFields();
  const client = await server.createClient();

  const response = await client.get(`/centers?lat=${lat}&lng=${lng}&radiusKm=3&partnerOnly=true`);

  assert.ok(response.json().items.length >= 3, response.body);
});

test('seeds only phone numbers whose exchange is unassignable', async () => {
  const { rows } = await database.query('SELECT phone FROM centers WHERE phone IS NOT NULL');

  const exchanges = new Set(rows.map(({ phone }) => formatPhone(phone).split('-')[1]));
  assert.deepEqual([...exchanges], ['0000']);
});
