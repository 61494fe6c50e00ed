import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tasks } from '../../src/modules/delivery/jobs.js';
import { startModule } from '../../src/modules/delivery/startup.js';
import {
  createApplicationWithStatus,
  deleteJobs,
  runJobsAfter,
  startDeliveryServer,
} from '../support/delivery.js';
import { MINUTE_MS } from '../support/testServer.js';

const EVENT_TIMEOUT_MS = 30 * MINUTE_MS;

const server = await startDeliveryServer();
const { faxSender, database } = server;

const rejectAsUnreachable = () => Promise.reject(new Error('The fax server is unreachable'));

async function listAttemptStatuses() {
  const { rows } = await database.query('SELECT status FROM fax_attempts ORDER BY id');
  return rows.map(({ status }) => status);
}

test('keeps an attempt pending until the event timeout', async () => {
  await createApplicationWithStatus(server, 'sending');

  await runJobsAfter(server, EVENT_TIMEOUT_MS - MINUTE_MS);

  assert.deepEqual(await listAttemptStatuses(), ['pending']);
});

test('finds a delivery whose event was withheld, without dialing again', async (context) => {
  const { readDelivery } = await createApplicationWithStatus(server, 'sending');
  context.mock.method(faxSender, 'getStatus', async () => 'delivered');

  await runJobsAfter(server, EVENT_TIMEOUT_MS);

  const { status, attempts } = await readDelivery();
  assert.deepEqual([status, attempts], ['sent', 1]);
});

test('cancels an unfinished fax job before it retries', async () => {
  await createApplicationWithStatus(server, 'sending');

  await runJobsAfter(server, EVENT_TIMEOUT_MS);
  await runJobsAfter(server, 10 * MINUTE_MS);

  assert.deepEqual(
    faxSender.listJobs().map(({ status }) => status),
    ['failed', 'pending'],
  );
  assert.deepEqual(await listAttemptStatuses(), ['timedOut', 'pending']);
});

test('is sent when the fax job finishes during its cancellation', async (context) => {
  const { readDelivery } = await createApplicationWithStatus(server, 'sending');
  context.mock.method(faxSender, 'cancel', async () => {
    faxSender.listJobs()[0].status = 'delivered';
  });

  await runJobsAfter(server, EVENT_TIMEOUT_MS);

  assert.equal((await readDelivery()).status, 'sent');
});

test('does not retry while the fax job cannot be queried', async (context) => {
  await createApplicationWithStatus(server, 'sending');
  context.mock.method(faxSender, 'getStatus', rejectAsUnreachable);

  await runJobsAfter(server, EVENT_TIMEOUT_MS);
  await runJobsAfter(server, 10 * MINUTE_MS);

  assert.deepEqual(await listAttemptStatuses(), ['pending']);
});

test('fails when the fax job cannot be queried for a second timeout', async (context) => {
  const { readDelivery } = await createApplicationWithStatus(server, 'sending');
  context.mock.method(faxSender, 'getStatus', rejectAsUnreachable);

  await runJobsAfter(server, 2 * EVENT_TIMEOUT_MS);

  const { status, failureReason } = await readDelivery();
  assert.deepEqual([status, failureReason], ['failed', 'outcomeUnknown']);
});

test('recovers a queued application whose job was lost', async () => {
  const { readDelivery } = await createApplicationWithStatus(server, 'queued');
  await deleteJobs(server);

  await runJobsAfter(server, MINUTE_MS);

  assert.equal((await readDelivery()).status, 'sending');
});

test('recovers a lost job when the server starts', async () => {
  const { readDelivery } = await createApplicationWithStatus(server, 'queued');
  await deleteJobs(server);

  await startModule(server.dependencies);
  await server.runJobs();

  assert.equal((await readDelivery()).status, 'sending');
});

test('retries an attempt whose process died before it stored the faxId', async () => {
  await createApplicationWithStatus(server, 'sending');
  await database.query('UPDATE fax_attempts SET fax_id = NULL');
  await deleteJobs(server);

  await runJobsAfter(server, EVENT_TIMEOUT_MS);
  await runJobsAfter(server, 10 * MINUTE_MS);

  assert.deepEqual(await listAttemptStatuses(), ['interrupted', 'pending']);
});

test('keeps the faxId when the database connection drops during the dial', async (context) => {
  const { readDelivery } = await createApplicationWithStatus(server, 'queued');
  const sendFax = context.mock.method(faxSender, 'send', async () => {
    await database.query(
      `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
       WHERE datname = current_database() AND state = 'idle in transaction'`,
    );
    return 'fax-1';
  });

  await server.runJobs();

  assert.deepEqual([(await readDelivery()).faxId, sendFax.mock.callCount()], ['fax-1', 1]);
});

test('dials once when several workers run the same job', async () => {
  const { applicationId } = await createApplicationWithStatus(server, 'queued');
  const runJob = () => tasks.advanceDelivery(server.dependencies, { applicationId });

  await Promise.all([runJob(), runJob(), runJob()]);

  assert.equal(faxSender.listJobs().length, 1);
});
