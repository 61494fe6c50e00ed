// Sends applications through two server processes under faults. See docs/delivery.md.
import { setTimeout as sleep } from 'node:timers/promises';
import { readDevConfig } from '../dev/config.js';
import { insertReviewedDraft } from '../dev/fixtures/reviewedDrafts.js';
import confirmAllBranches from '../dev/seeds/13-branchConfirmations.js';
import { createCipher } from '../src/cipher.js';
import { systemClock } from '../src/clock.js';
import { createLogger } from '../src/logger.js';
import { createTemporaryDatabase } from '../test/support/temporaryDatabase.js';
import { startFaxSimulator } from './faxSimulator.js';
import { buildReport } from './report.js';
import { createServerCluster } from './serverCluster.js';

const APPLICATION_COUNT = 500;
const BATCH_SIZE = 50;
const SUBMISSION_INTERVAL_MS = 60;
const KILL_DELAY_MS = 2000;
const CONNECTION_DROP_INTERVAL_MS = 1000;
const POLL_INTERVAL_MS = 250;
const EVENT_TIMEOUT_MS = 3000;
const RUN_TIMEOUT_MS = 10 * 60_000;

const { database, databaseUrl, removeDatabase } = await createTemporaryDatabase(
  createLogger({ logLevel: 'error' }),
);
const cipher = createCipher(readDevConfig().encryptionKey);
const dependencies = { database, cipher, clock: systemClock };
const deadline = Date.now() + RUN_TIMEOUT_MS;
const cluster = createServerCluster(database);
const faxSimulator = await startFaxSimulator({
  lateEventDelayMs: 1.5 * EVENT_TIMEOUT_MS,
  postEvent: async (event) => (await cluster.postToAnyServer('/dev/fax-events', event)).isRecorded,
  async isSent(applicationId) {
    const sql = "SELECT FROM applications WHERE id = $1 AND status = 'sent'";
    return (await database.query(sql, [applicationId])).rowCount === 1;
  },
});

/** Calls `operation` every `intervalMs` until it resolves to a truthy value or the run times out. */
async function repeatUntilDone(operation, intervalMs) {
  while (Date.now() < deadline && !(await operation())) await sleep(intervalMs);
}

/** Posts two concurrent send requests, and repeats each request until a server accepts it. */
async function submitDraft({ applicationId, packetId, token }, index) {
  await sleep(index * SUBMISSION_INTERVAL_MS);
  const path = `/applications/${applicationId}/send`;
  const postSend = () => cluster.postToAnyServer(path, { packetId }, token).catch(() => null);
  await Promise.all([
    repeatUntilDone(postSend, POLL_INTERVAL_MS),
    repeatUntilDone(postSend, POLL_INTERVAL_MS),
  ]);
}

/** Kills one process during each batch, and drops connections throughout. */
async function submitUnderFaults(drafts) {
  let isSubmitting = true;

  async function submitBatches() {
    for (let offset = 0; offset < drafts.length; offset += BATCH_SIZE) {
      const submissions = drafts.slice(offset, offset + BATCH_SIZE).map(submitDraft);
      await Promise.all([...submissions, sleep(KILL_DELAY_MS).then(cluster.restartServer)]);
    }
  }

  async function dropConnectionsRepeatedly() {
    while (isSubmitting) {
      await cluster.dropConnections();
      await sleep(CONNECTION_DROP_INTERVAL_MS);
    }
  }

  const submissionPromise = submitBatches().finally(() => {
    isSubmitting = false;
  });
  await Promise.all([submissionPromise, dropConnectionsRepeatedly()]);
}

async function areAllFinished() {
  const sql = "SELECT FROM applications WHERE status NOT IN ('sent', 'failed') LIMIT 1";
  return (await database.query(sql)).rowCount === 0;
}

async function runFaults() {
  await confirmAllBranches(dependencies);
  const drafts = [];
  while (drafts.length < APPLICATION_COUNT) drafts.push(await insertReviewedDraft(dependencies));

  const environment = {
    DATABASE_URL: databaseUrl,
    FAX_SIMULATOR_URL: faxSimulator.url,
    FAX_RETRY_DELAY_MS: 300,
    FAX_EVENT_TIMEOUT_MS: EVENT_TIMEOUT_MS,
    JOB_POLL_INTERVAL_MS: 100,
    LOG_LEVEL: 'fatal',
  };
  await Promise.all([cluster.startServer(environment), cluster.startServer(environment)]);
  await submitUnderFaults(drafts);
  await repeatUntilDone(areAllFinished, POLL_INTERVAL_MS);
  await faxSimulator.waitForEvents();

  return { ...cluster.counts, ...(await buildReport(database, faxSimulator.listJobs())) };
}

try {
  console.log(`Sending ${APPLICATION_COUNT} applications under faults. This takes a few minutes.`);
  const report = await runFaults();
  const hasPassed = Object.keys(report.violations).length === 0 && report.crashedProcesses === 0;
  console.log(report, hasPassed ? '\nPassed' : '\nFailed');
  process.exitCode = hasPassed ? 0 : 1;
} finally {
  await cluster.stopServers();
  await faxSimulator.close();
  await removeDatabase();
}
