import assert from 'node:assert/strict';
import { test } from 'node:test';
import { notifyUser } from '../../src/modules/notifications/service.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createClientWithNotifications(count, overrides) {
  const client = await server.createClient();
  for (let index = 0; index < count; index += 1) {
    await notifyUser(server.database, {
      userId: client.account.id,
      type: 'applicationSent',
      targetId: String(index),
      createdAt: server.clock.now(),
      ...overrides,
    });
  }
  return client;
}

const getInbox = async (client, cursor = '') =>
  (await client.get(`/notifications?cursor=${cursor}`)).json();

test('pages through notifications with equal timestamps without a repeat', async () => {
  const client = await createClientWithNotifications(25);

  const firstPage = await getInbox(client);
  const secondPage = await getInbox(client, firstPage.nextCursor);

  assert.equal(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size, 25);
  assert.equal(secondPage.nextCursor, null);
});

test('stores one notification per deduplication key', async () => {
  const client = await createClientWithNotifications(2, { deduplicationKey: 'sent:1' });

  assert.equal((await getInbox(client)).items.length, 1);
});

test('marks one notification as read', async () => {
  const client = await createClientWithNotifications(3);
  const [{ id }] = (await getInbox(client)).items;

  await client.put(`/notifications/${id}/read`);

  assert.equal((await getInbox(client)).unreadCount, 2);
});

test('marks every notification as read', async () => {
  const client = await createClientWithNotifications(3);

  await client.put('/notifications/read');

  assert.equal((await getInbox(client)).unreadCount, 0);
});

test("returns 404 for another user's notification", async () => {
  const [{ id }] = (await getInbox(await createClientWithNotifications(1))).items;
  const otherClient = await server.createClient();

  assert.equal((await otherClient.put(`/notifications/${id}/read`)).statusCode, 404);
});

test('rejects a malformed cursor', async () => {
  const { fieldErrors } = await getInbox(await server.createClient(), 'abc');

  assert.deepEqual(fieldErrors, { cursor: 'invalid_format' });
});
