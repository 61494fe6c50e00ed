import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reviewDraft } from '../../dev/fixtures/packets.js';
import {
  BRANCH_FAX_NUMBER,
  createApplicationWithStatus,
  deliverQueuedFaxes,
  eraseFinishedApplications,
  failAttempts,
  listNotificationTypes,
  runJobsAfter,
  startDeliveryServer,
} from '../support/delivery.js';
import { toRequestSender } from '../support/packets.js';
import { MINUTE_MS } from '../support/testServer.js';

const server = await startDeliveryServer();

const countDials = () => server.faxSender.listJobs().length;

async function createErasedFailure() {
  const application = await createApplicationWithStatus(server, 'failed');
  await eraseFinishedApplications(server);
  return application;
}

test('retries 10 minutes after a failure, and not earlier', async () => {
  await createApplicationWithStatus(server, 'queued');
  await failAttempts(server, 1);

  await runJobsAfter(server, 9 * MINUTE_MS);
  assert.equal(countDials(), 1);
  await runJobsAfter(server, MINUTE_MS);
  assert.equal(countDials(), 2);
});

test('fails after one attempt and three retries, with one notification', async () => {
  const { client, readDelivery } = await createApplicationWithStatus(server, 'queued');

  await failAttempts(server, 6);

  const { status, failureReason } = await readDelivery();
  assert.deepEqual([status, failureReason, countDials()], ['failed', 'attemptsExhausted', 4]);
  assert.deepEqual(await listNotificationTypes(server, client), ['applicationFailed']);
});

test('is sent when the last retry is delivered', async () => {
  const { readDelivery } = await createApplicationWithStatus(server, 'queued');
  await failAttempts(server, 3);

  await runJobsAfter(server, 10 * MINUTE_MS);
  await server.faxSender.finishJobs();

  assert.equal((await readDelivery()).status, 'sent');
});

test('counts a job that the FaxSender rejects as a failed attempt', async () => {
  const { readDelivery } = await createApplicationWithStatus(server, 'queued');
  server.faxSender.setOutcome(BRANCH_FAX_NUMBER, 'rejected');

  await server.runJobs();

  const { status, failedAttemptCount, nextAttemptAt } = await readDelivery();
  assert.deepEqual([status, failedAttemptCount], ['queued', 1]);
  assert.equal(nextAttemptAt, '2027-01-09T03:10:00.000Z');
});

test('gives a manual retry four more attempts', async () => {
  const { client, url, readDelivery } = await createApplicationWithStatus(server, 'failed');

  await client.post(`${url}/retry`);
  await failAttempts(server, 6);

  assert.equal((await readDelivery()).attempts, 8);
});

test('dials once for a repeated manual retry', async () => {
  const { client, url, readDelivery } = await createApplicationWithStatus(server, 'failed');

  await Promise.all([client.post(`${url}/retry`), client.post(`${url}/retry`)]);
  await deliverQueuedFaxes(server);
  await client.post(`${url}/retry`);
  await server.runJobs();

  const { status, attempts } = await readDelivery();
  assert.deepEqual([status, attempts], ['sent', 5]);
});

test('refuses a manual retry after erasure', async () => {
  const { client, url } = await createErasedFailure();

  assert.equal((await client.post(`${url}/retry`)).json().code, 'delivery_packet_erased');
});

test('returns an erased failure to a draft that keeps the other fields', async () => {
  const { client, url } = await createErasedFailure();

  await client.post(`${url}/return-to-draft`);

  const { status, formData } = (await client.get(url)).json();
  assert.deepEqual([status, formData.applicant.name], ['draft', '김순자']);
});

test('keeps the erasure mark on the draft, so that the form asks for the erased values', async () => {
  const { client, url } = await createErasedFailure();

  await client.post(`${url}/return-to-draft`);

  assert.equal((await client.get(url)).json().erasedAt, server.clock.now().toISOString());
});

test('never dials a queued application that was cancelled', async () => {
  const { client, url } = await createApplicationWithStatus(server, 'queued');

  const response = await client.post(`${url}/return-to-draft`);
  await runJobsAfter(server, MINUTE_MS);

  assert.deepEqual([response.json().status, countDials()], ['draft', 0]);
});

test('sends a cancelled application after a new review', async () => {
  const { client, applicationId, url, readDelivery } = await createApplicationWithStatus(
    server,
    'queued',
  );
  await client.post(`${url}/return-to-draft`);

  const packet = await reviewDraft(toRequestSender(client), applicationId);
  await client.post(`${url}/send`, { packetId: packet.id });
  await deliverQueuedFaxes(server);

  assert.equal((await readDelivery()).status, 'sent');
});

for (const status of ['sending', 'sent']) {
  test(`refuses to cancel an application with status ${status}`, async () => {
    const { client, url } = await createApplicationWithStatus(server, status);

    const response = await client.post(`${url}/return-to-draft`);

    assert.equal(response.json().code, 'delivery_status_changed');
  });
}
