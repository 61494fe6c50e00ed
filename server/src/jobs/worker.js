import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseCronItems, run } from 'graphile-worker';
import { importModuleFiles } from '../moduleFiles.js';
import { createWorkerLogger } from './workerLogger.js';

const RESTART_DELAY_MS = 500;

// Without batching, a connection that drops while graphile-worker releases a job is an unhandled
// rejection, which ends the process. With batching, it stops only the runner.
const BATCHING_PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/**
 * Each `modules/<resource>/jobs.js` exports `tasks`, an object of `(dependencies, payload)`
 * functions, and optionally `schedules`, an object of crontab expressions (UTC) by task name.
 */
export async function buildWorkerOptions(dependencies) {
  const jobModules = await importModuleFiles('jobs.js');
  const tasks = jobModules.flatMap((jobModule) => Object.entries(jobModule.tasks));
  const schedules = jobModules.flatMap((jobModule) => Object.entries(jobModule.schedules ?? {}));

  return {
    pgPool: dependencies.database.pool,
    logger: createWorkerLogger(dependencies.logger),
    pollInterval: dependencies.config.jobPollIntervalMs,
    concurrency: 4,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      tasks.map(([name, task]) => [name, (payload) => task(dependencies, payload)]),
    ),
    parsedCronItems: parseCronItems(schedules.map(([task, match]) => ({ task, match }))),
  };
}

async function runUntilAborted(options, logger, signal) {
  const abortPromise = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      const runner = await run({ ...options, preset: BATCHING_PRESET });
      await Promise.race([runner.promise, abortPromise]);
      if (signal.aborted) await runner.stop();
    } catch (error) {
      logger.error({ err: error }, 'The job runner failed');
    }
    await Promise.race([sleep(RESTART_DELAY_MS), abortPromise]);
  }
}

/** Starts the job runner, and starts it again whenever a database failure stops it. */
export async function startWorker(dependencies) {
  const options = await buildWorkerOptions(dependencies);
  const controller = new AbortController();
  const exitPromise = runUntilAborted(options, dependencies.logger, controller.signal);
  return {
    stop() {
      controller.abort();
      return exitPromise;
    },
  };
}
