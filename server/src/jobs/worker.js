import { parseCronItems, run } from 'graphile-worker';
import { importModuleFiles } from '../moduleFiles.js';
import { createWorkerLogger } from './workerLogger.js';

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

export async function startWorker(dependencies) {
  return run(await buildWorkerOptions(dependencies));
}
