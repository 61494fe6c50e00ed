import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generatePhone } from '../../dev/fixtures/users.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createClientWithoutRole() {
  const phone = generatePhone();
  await server.anonymousClient.post('/auth/code', { phone });
  const code = server.smsGateway.getLastCode(phone);
  const response = await server.anonymousClient.post('/auth/verify', { phone, code });
  return server.createTokenClient(response.json().token);
}

test('completes sign-up with a role and consent', async () => {
  const client = await createClientWithoutRole();

  const response = await client.patch('/account', { role: 'family', hasHealthDataConsent: true });

  assert.equal(response.json().role, 'family');
});

test('records the version and time of the consent', async () => {
  const client = await createClientWithoutRole();

  const response = await client.patch('/account', { role: 'family', hasHealthDataConsent: true });

  const consent = await server.database.queryRow(
    'SELECT kind, version, granted_at FROM consents WHERE user_id = $1',
    [response.json().id],
  );
  assert.deepEqual(consent, { kind: 'healthData', version: 1, grantedAt: server.clock.now() });
});

test('stores no role without consent', async () => {
  const client = await createClientWithoutRole();

  const response = await client.patch('/account', { role: 'family' });

  assert.deepEqual(response.json().fieldErrors, { hasHealthDataConsent: 'consent_required' });
  assert.equal((await client.get('/account')).json().role, null);
});

test('refuses cards before sign-up is complete', async () => {
  const client = await createClientWithoutRole();

  assert.equal((await client.get('/cards')).statusCode, 403);
});

test('rejects the operator role', async () => {
  const client = await server.createClient();

  assert.equal((await client.patch('/account', { role: 'operator' })).statusCode, 400);
});

test('switches between selectable roles', async () => {
  const client = await server.createClient('worker');

  assert.equal((await client.patch('/account', { role: 'family' })).json().role, 'family');
});

test('keeps the other settings when one changes', async () => {
  const client = await server.createClient();

  const response = await client.patch('/account', { notifyOn: false });

  const createdAt = client.account.createdAt.toISOString();
  assert.deepEqual(response.json(), { ...client.account, createdAt, notifyOn: false });
});

test('rejects the token of a deleted account', async () => {
  const client = await server.createClient();

  await client.delete('/account');

  assert.equal((await client.get('/account')).statusCode, 401);
});
