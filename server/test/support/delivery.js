import { beforeEach } from 'node:test';
import { MAX_FAX_ATTEMPT_COUNT } from '@naranhi/domain';
import { insertStandInPacket } from '../../dev/fixtures/reviewedDrafts.js';
import confirmAllBranches from '../../dev/seeds/13-branchConfirmations.js';
import { tasks } from '../../src/modules/delivery/jobs.js';
import { tasks as erasureTasks } from '../../src/modules/erasure/jobs.js';
import { createDraft } from './applications.js';
import { createReviewedApplication, toRequestSender } from './packets.js';
import { DAY_MS, startTestServer } from './testServer.js';

export { confirmAllBranches };

/** The bundled number for the district of `buildCardFields`. */
export const BRANCH_FAX_NUMBER = '0632791720';

/** Starts a server on which each test begins at the same time, with no users and no jobs. */
export async function startDeliveryServer({ hasConfirmedBranches = true } = {}) {
  const server = await startTestServer();
  const startTime = server.clock.now();
  if (hasConfirmedBranches) await confirmAllBranches(server);

  beforeEach(async () => {
    server.clock.advanceTime(startTime - server.clock.now());
    server.faxSender.setOutcome(BRANCH_FAX_NUMBER, 'delivered');
    await server.database.query('DELETE FROM users');
    await server.database.query('DELETE FROM operator_actions');
    await server.database.query('DELETE FROM anonymized_applications');
    if (!hasConfirmedBranches) await server.database.query('DELETE FROM branch_confirmations');
    await deleteJobs(server);
    server.faxSender.clearJobs();
  });
  return server;
}

/** Has the effect of a killed worker, whose jobs stay locked and do not run. */
export async function deleteJobs({ database }) {
  await database.query(
    'SELECT FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))',
  );
}

export function getDelivery(client, applicationId) {
  return toRequestSender(client)('GET', `/applications/${applicationId}/delivery`);
}

/** Creates, reviews and sends an application. Returns its delivery, which is `queued`. */
export async function sendApplication(client, overrides) {
  const { application, packet } = await createReviewedApplication(client, overrides);
  const url = `/applications/${application.id}/send`;
  return toRequestSender(client)('POST', url, { packetId: packet.id });
}

/** Advances the clock, then runs the per-minute recovery and every job. */
export async function runJobsAfter(server, durationMs) {
  server.clock.advanceTime(durationMs);
  await tasks.recoverDeliveries(server.dependencies);
  await server.runJobs({ includesDelayed: true });
}

export async function failAttempts(server, attemptCount) {
  server.faxSender.setOutcome(BRANCH_FAX_NUMBER, 'failed');
  for (let index = 0; index < attemptCount; index += 1) {
    await runJobsAfter(server, server.config.faxRetryDelayMs);
    await server.faxSender.finishJobs();
  }
  server.faxSender.setOutcome(BRANCH_FAX_NUMBER, 'delivered');
}

export async function deliverQueuedFaxes(server) {
  await server.runJobs();
  await server.faxSender.finishJobs();
}

export function eraseFinishedApplications(server) {
  server.clock.advanceTime(31 * DAY_MS);
  return erasureTasks.eraseExpiredApplications(server.dependencies);
}

/** Returns a new family's `client` and its application with `status` and a stand-in packet. */
export async function createApplicationWithStatus(server, status, overrides) {
  const client = await server.createClient();
  const { id: applicationId, cardId } = await createDraft(client, overrides);
  const url = `/applications/${applicationId}`;
  const packetId = await insertStandInPacket(server, applicationId);
  await toRequestSender(client)('POST', `${url}/send`, { packetId });

  if (status === 'sending') await server.runJobs();
  if (status === 'sent') await deliverQueuedFaxes(server);
  if (status === 'failed') await failAttempts(server, MAX_FAX_ATTEMPT_COUNT);

  return {
    client,
    applicationId,
    cardId,
    url,
    readDelivery: () => getDelivery(client, applicationId),
  };
}

/** Returns the types in the inbox of `client`, oldest first. It works after the token expires. */
export async function listNotificationTypes({ database }, client) {
  const { rows } = await database.query(
    'SELECT type FROM notifications WHERE user_id = $1 ORDER BY created_at',
    [client.account.id],
  );
  return rows.map(({ type }) => type);
}
