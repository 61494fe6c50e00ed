import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { notifyUser } from '../../src/modules/notifications/service.js';
import { dumpDatabase } from '../support/temporaryDatabase.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function registerDevice(client, token = randomUUID()) {
  const response = await client.put('/push-device', { platform: 'android', token });
  assert.equal(response.statusCode, 204, response.body);
  return token;
}

/** Returns a client with one device, and the mock of `pushSender.send`. */
async function createDeviceClient(context) {
  const client = await server.createClient();
  const { mock: sendMock } = context.mock.method(server.pushSender, 'send');
  return { client, token: await registerDevice(client), sendMock };
}

async function notifyClient(client, overrides) {
  await notifyUser(server.database, {
    userId: client.account.id,
    type: 'applicationSent',
    targetId: 'application-1',
    createdAt: server.clock.now(),
    ...overrides,
  });
  await server.runJobs();
}

const listTokens = (sendMock) => sendMock.calls.map((call) => call.arguments[0].token);

test('pushes a fixed text and the ids of the record, without params', async (context) => {
  const { client, token, sendMock } = await createDeviceClient(context);

  await notifyClient(client, { params: { branchName: '전주남부지사' } });

  const [{ id }] = (await client.get('/notifications')).json().items;
  assert.deepEqual(sendMock.calls[0].arguments, [
    { platform: 'android', token },
    {
      title: '팩스가 도착했어요',
      body: '눌러서 자세한 내용을 확인해 주세요.',
      data: { id, type: 'applicationSent', targetId: 'application-1' },
    },
  ]);
});

test("uses the account's language", async (context) => {
  const { client, sendMock } = await createDeviceClient(context);
  await client.patch('/account', { language: 'en' });

  await notifyClient(client);

  assert.equal(sendMock.calls[0].arguments[1].title, 'Your fax was delivered');
});

test('fills the inbox without a push when notifyOn is false', async (context) => {
  const { client, sendMock } = await createDeviceClient(context);
  await client.patch('/account', { notifyOn: false });

  await notifyClient(client);

  assert.equal(sendMock.callCount(), 0);
  assert.equal((await client.get('/notifications')).json().unreadCount, 1);
});

test('pushes once per deduplication key', async (context) => {
  const { client, sendMock } = await createDeviceClient(context);

  await notifyClient(client, { deduplicationKey: 'sent:1' });
  await notifyClient(client, { deduplicationKey: 'sent:1' });

  assert.equal(sendMock.callCount(), 1);
});

test('retries only the device whose push failed', async (context) => {
  const { client, sendMock } = await createDeviceClient(context);
  await registerDevice(await server.createClient('family', client.account.phone));
  sendMock.mockImplementationOnce(() => Promise.reject(new Error('Service unavailable')));

  await notifyClient(client);
  await server.runJobs({ includesDelayed: true });

  const [failedToken, otherToken, ...retriedTokens] = listTokens(sendMock);
  assert.notEqual(failedToken, otherToken);
  assert.deepEqual(retriedTokens, [failedToken]);
});

test('drops a token that the provider reports as invalid', async (context) => {
  const { client, sendMock } = await createDeviceClient(context);
  sendMock.mockImplementation(async () => 'invalidToken');

  await notifyClient(client);
  await notifyClient(client);

  assert.equal(sendMock.callCount(), 1);
});

test("replaces the session's previous token", async (context) => {
  const { client, sendMock } = await createDeviceClient(context);
  const newToken = await registerDevice(client);

  await notifyClient(client);

  assert.deepEqual(listTokens(sendMock), [newToken]);
});

test('stops pushing to a phone on which another account registered', async (context) => {
  const { client, token, sendMock } = await createDeviceClient(context);
  await registerDevice(await server.createClient(), token);

  await notifyClient(client);

  assert.equal(sendMock.callCount(), 0);
});

for (const path of ['/auth/session', '/account']) {
  test(`DELETE ${path} removes the device token`, async (context) => {
    const { client, token } = await createDeviceClient(context);

    await client.delete(path);

    assert.equal((await dumpDatabase(server.database)).includes(token), false);
  });
}

test('rejects a token that holds a path separator', async () => {
  const client = await server.createClient();

  const response = await client.put('/push-device', { platform: 'ios', token: 'ab/cd' });

  assert.deepEqual(response.json().fieldErrors, { token: 'invalid_format' });
});
