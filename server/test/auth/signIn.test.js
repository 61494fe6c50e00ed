import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generatePhone } from '../../dev/fixtures/users.js';
import { dumpDatabase } from '../support/temporaryDatabase.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const requestCode = (phone) => server.anonymousClient.post('/auth/code', { phone });
const verifyCode = (phone, code) => server.anonymousClient.post('/auth/verify', { phone, code });
const repeatConcurrently = (count, callback) =>
  Promise.all(Array.from({ length: count }, callback));
const countErrors = (responses, code) =>
  responses.filter((response) => response.json().code === code).length;

async function issueCode(phone = generatePhone()) {
  await requestCode(phone);
  const code = server.smsGateway.getLastCode(phone);
  return { phone, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

async function signIn() {
  const { phone, code } = await issueCode();
  return (await verifyCode(phone, code)).json();
}

test('returns a token that authenticates the new account', async () => {
  const { token, account } = await signIn();

  const response = await server.createTokenClient(token).get('/account');

  assert.equal(response.json().id, account.id);
});

test('maps the international and the national form of a phone number to one account', async () => {
  const first = await verifyCode('01023456789', (await issueCode('01023456789')).code);

  await requestCode('+82 10-2345-6789');
  const second = await verifyCode('+82 10-2345-6789', server.smsGateway.getLastCode('01023456789'));

  assert.equal(second.json().account.id, first.json().account.id);
});

test('rejects a phone number with a missing digit', async () => {
  const response = await requestCode('0101234123');

  assert.equal(response.statusCode, 400);
  assert.deepEqual(response.json().fieldErrors, { phone: 'invalid_mobile_phone' });
});

test('accepts a code once among concurrent requests', async () => {
  const { phone, code } = await issueCode();

  const responses = await repeatConcurrently(4, () => verifyCode(phone, code));

  assert.equal(responses.filter(({ statusCode }) => statusCode === 200).length, 1);
});

test('rejects a code after 5 minutes', async () => {
  const { phone, code } = await issueCode();
  server.clock.advanceTime(5 * MINUTE_MS);

  assert.equal((await verifyCode(phone, code)).json().code, 'code_expired');
});

test('accepts the correct code on the fifth attempt', async () => {
  const { phone, code, wrongCode } = await issueCode();
  await repeatConcurrently(4, () => verifyCode(phone, wrongCode));

  assert.equal((await verifyCode(phone, code)).statusCode, 200);
});

test('rejects the correct code on the sixth attempt', async () => {
  const { phone, code, wrongCode } = await issueCode();
  await repeatConcurrently(5, () => verifyCode(phone, wrongCode));

  assert.equal((await verifyCode(phone, code)).json().code, 'too_many_attempts');
});

test('compares only 5 of 30 concurrent attempts', async () => {
  const { phone, wrongCode } = await issueCode();

  const responses = await repeatConcurrently(30, () => verifyCode(phone, wrongCode));

  assert.equal(countErrors(responses, 'code_incorrect'), 5);
});

test('limits a phone number to 5 codes an hour', async () => {
  const phone = generatePhone();

  const responses = await repeatConcurrently(8, () => requestCode(phone));

  assert.equal(countErrors(responses, 'rate_limited'), 3);
});

test('resets the phone number limit after an hour', async () => {
  const phone = generatePhone();
  await repeatConcurrently(6, () => requestCode(phone));
  server.clock.advanceTime(HOUR_MS);

  assert.equal((await requestCode(phone)).statusCode, 200);
});

test('limits an IP address to 100 codes an hour', async () => {
  const responses = await repeatConcurrently(102, () =>
    server.app.inject({
      method: 'POST',
      url: '/auth/code',
      payload: { phone: generatePhone() },
      remoteAddress: '127.0.0.9',
    }),
  );

  assert.equal(countErrors(responses, 'rate_limited'), 2);
});

test('stores neither the code nor the token in plain text', async () => {
  const { token } = await signIn();
  const { code } = await issueCode();

  const dump = await dumpDatabase(server.database);

  assert.ok(!dump.includes(token));
  assert.doesNotMatch(dump, new RegExp(`\\b${code}\\b`));
});

test('rejects a token after sign-out', async () => {
  const client = await server.createClient();

  await client.delete('/auth/session');

  assert.equal((await client.get('/account')).statusCode, 401);
});

test('rejects a token after 90 days', async () => {
  const client = await server.createClient();
  server.clock.advanceTime(90 * DAY_MS);

  assert.equal((await client.get('/account')).statusCode, 401);
});

test('reports an SMS gateway failure as sms_unavailable', async (context) => {
  context.mock.method(server.smsGateway, 'send', () => Promise.reject(new Error('ECONNREFUSED')));

  assert.equal((await requestCode(generatePhone())).json().code, 'sms_unavailable');
});

test('concurrent requests each resolve to the user of their own token', async () => {
  const [firstClient, signedOutClient, secondClient] = [
    await server.createClient(),
    await server.createClient(),
    await server.createClient(),
  ];
  await signedOutClient.delete('/auth/session');

  const responses = await Promise.all(
    [secondClient, signedOutClient, firstClient, secondClient].map((client) =>
      client.get('/account'),
    ),
  );

  assert.deepEqual(
    responses.map((response) => response.json().id ?? response.statusCode),
    [secondClient.account.id, 401, firstClient.account.id, secondClient.account.id],
  );
});
