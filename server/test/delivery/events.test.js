import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reviewDraft } from '../../dev/fixtures/packets.js';
import {
  createApplicationWithStatus,
  failAttempts,
  listNotificationTypes,
  runJobsAfter,
  startDeliveryServer,
} from '../support/delivery.js';
import { toRequestSender } from '../support/packets.js';
import { HOUR_MS, MINUTE_MS } from '../support/testServer.js';

const server = await startDeliveryServer();
const { faxSender } = server;

function emitEvent(attemptIndex, status) {
  return faxSender.emitEvent({ faxId: faxSender.listJobs()[attemptIndex].faxId, status });
}

async function createApplicationOnSecondAttempt() {
  const application = await createApplicationWithStatus(server, 'queued');
  await failAttempts(server, 1);
  await runJobsAfter(server, 10 * MINUTE_MS);
  return application;
}

test('does not acknowledge an event for an unknown faxId', async () => {
  assert.equal(await faxSender.emitEvent({ faxId: 'unknown', status: 'delivered' }), false);
});

test('acknowledges a duplicate delivered event and changes nothing', async () => {
  const { client, readDelivery } = await createApplicationWithStatus(server, 'sent');
  const expectedDelivery = await readDelivery();
  const expectedInbox = (await client.get('/notifications')).json();
  server.clock.advanceTime(MINUTE_MS);

  assert.equal(await emitEvent(0, 'delivered'), true);

  assert.deepEqual(await readDelivery(), expectedDelivery);
  assert.deepEqual((await client.get('/notifications')).json(), expectedInbox);
});

test('counts concurrent duplicates of a failed event once', async () => {
  const { readDelivery } = await createApplicationWithStatus(server, 'sending');

  await Promise.all([emitEvent(0, 'failed'), emitEvent(0, 'failed'), emitEvent(0, 'failed')]);

  assert.equal((await readDelivery()).failedAttemptCount, 1);
});

test('stays sent when a failed event follows the delivered event', async () => {
  const { readDelivery } = await createApplicationWithStatus(server, 'sent');

  await emitEvent(0, 'failed');

  assert.equal((await readDelivery()).status, 'sent');
});

test('keeps the current attempt when an earlier attempt fails again', async () => {
  const { readDelivery } = await createApplicationOnSecondAttempt();

  await emitEvent(0, 'failed');

  const { status, failedAttemptCount } = await readDelivery();
  assert.deepEqual([status, failedAttemptCount], ['sending', 1]);
});

test('skips the retry when a late delivered event arrives first', async () => {
  const { readDelivery } = await createApplicationWithStatus(server, 'sending');
  await runJobsAfter(server, 30 * MINUTE_MS);

  await emitEvent(0, 'delivered');
  await runJobsAfter(server, HOUR_MS);

  const { status, attempts } = await readDelivery();
  assert.deepEqual([status, attempts], ['sent', 1]);
});

test('cancels the current fax job when an earlier attempt is delivered late', async (context) => {
  await createApplicationOnSecondAttempt();
  const cancelJob = context.mock.method(faxSender, 'cancel');

  await emitEvent(0, 'delivered');
  await server.runJobs();

  assert.deepEqual(cancelJob.mock.calls[0].arguments, [faxSender.listJobs()[1].faxId]);
});

test('replaces the failure and its notification when a delivered event arrives late', async () => {
  const { client, readDelivery } = await createApplicationWithStatus(server, 'failed');

  await emitEvent(3, 'delivered');

  assert.equal((await readDelivery()).status, 'sent');
  assert.deepEqual(await listNotificationTypes(server, client), ['applicationSent']);
});

test('does not apply a late event to a packet that was reviewed afterwards', async () => {
  const { client, applicationId, url, readDelivery } = await createApplicationWithStatus(
    server,
    'failed',
  );
  await client.post(`${url}/return-to-draft`);
  const packet = await reviewDraft(toRequestSender(client), applicationId);
  await client.post(`${url}/send`, { packetId: packet.id });

  await emitEvent(3, 'delivered');

  assert.equal((await readDelivery()).status, 'queued');
});
