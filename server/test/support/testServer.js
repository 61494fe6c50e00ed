import { after } from 'node:test';
import { runOnce } from 'graphile-worker';
import { readDevConfig } from '../../dev/config.js';
import { createFakeFaxSender } from '../../dev/fakes/faxSender.js';
import { createFakePushSender } from '../../dev/fakes/pushSender.js';
import { createFakeSmsGateway } from '../../dev/fakes/smsGateway.js';
import { createFakeVoiceScorer } from '../../dev/fakes/voiceScorer.js';
import { createSignedInUser } from '../../dev/fixtures/users.js';
import { buildApp } from '../../src/app.js';
import { buildWorkerOptions } from '../../src/jobs/worker.js';
import { createLogger } from '../../src/logger.js';
import { startModules } from '../../src/startup.js';
import { createTemporaryDatabase } from './temporaryDatabase.js';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Starts at noon on 2027-01-09 in Seoul, and moves only when a test advances it. */
function createTestClock() {
  let epochMs = Date.parse('2027-01-09T03:00:00Z');
  return {
    now: () => new Date(epochMs),
    advanceTime(durationMs) {
      epochMs += durationMs;
    },
  };
}

function createHttpClient(app, token) {
  const authorization = token && { authorization: `Bearer ${token}` };
  const bindMethod = (method) => (url, payload, headers) =>
    app.inject({ method, url, payload, headers: { ...authorization, ...headers } });
  return {
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
}

/**
 * Builds the app on its own database, with fakes unless `adapters` replaces them. It closes after
 * the test of `context`, or after the test file if `context` is omitted.
 */
export async function startTestServer({ context = { after }, environment, ...adapters } = {}) {
  const logLines = [];
  const logger = createLogger({ logLevel: 'trace' }, { write: (line) => logLines.push(line) });
  const { database, databaseUrl, removeDatabase } = await createTemporaryDatabase(logger);
  const app = buildApp({
    config: readDevConfig({ DATABASE_URL: databaseUrl, ...environment }),
    logger,
    database,
    clock: createTestClock(),
    smsGateway: createFakeSmsGateway(logger),
    faxSender: createFakeFaxSender({ logger }),
    pushSender: createFakePushSender(logger),
    voiceScorer: createFakeVoiceScorer(),
    ...adapters,
  });
  context.after(async () => {
    await app.close();
    await removeDatabase();
  });
  await app.ready();
  const { dependencies } = app;
  await startModules(dependencies);

  /** Returns an HTTP client for a new account with `role`, or for the account of `phone`. */
  async function createClient(role = 'family', phone) {
    const { account, token } = await createSignedInUser(dependencies, { role, phone });
    return { ...createHttpClient(app, token), account, token };
  }

  /** Runs the due jobs. With `includesDelayed`, the jobs that are waiting become due first. */
  async function runJobs({ includesDelayed = false } = {}) {
    if (includesDelayed) {
      await database.query(
        `SELECT FROM graphile_worker.reschedule_jobs(
           ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())`,
      );
    }
    await runOnce({ ...(await buildWorkerOptions(dependencies)), concurrency: 1 });
  }

  return {
    ...dependencies,
    app,
    dependencies,
    logLines,
    anonymousClient: createHttpClient(app),
    createClient,
    createTokenClient: (token) => createHttpClient(app, token),
    runJobs,
  };
}
