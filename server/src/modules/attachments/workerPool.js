import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
// sharp requires that the main thread loads it first, so that it outlives every worker thread.
import 'sharp';
import { ApiError } from '../../errors.js';

const MAX_THREAD_COUNT = 4;
const IDLE_TIMEOUT_MS = 300_000;
const TASK_TIMEOUT_MS = 60_000;

let pool;

/**
 * Calls the export `name` of the module at `moduleUrl` in a worker thread, so that image and PDF
 * work never blocks the event loop. Idle threads do not keep the process alive.
 */
export async function runInWorker(moduleUrl, name, payload) {
  pool ??= new Piscina({
    minThreads: 1,
    maxThreads: Math.min(availableParallelism(), MAX_THREAD_COUNT),
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  const signal = AbortSignal.timeout(TASK_TIMEOUT_MS);
  try {
    return await pool.run(payload, { filename: moduleUrl.href, name, signal });
  } catch (error) {
    if (!signal.aborted) throw error;
    throw new ApiError(422, 'processing_timeout', `${name} exceeded ${TASK_TIMEOUT_MS} ms`);
  }
}
