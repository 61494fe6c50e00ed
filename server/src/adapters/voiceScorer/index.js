import { Piscina } from 'piscina';
import { ApiError } from '../../errors.js';
import { assertFfmpegAvailable } from './decoder.js';
import { removeLeftoverFiles } from './temporaryFile.js';

// At about a second a task, a full queue drains before the app's 15 s timeout.
const MAX_TASKS_PER_WORKER = 10;
const WORKER_IDLE_TIMEOUT_MS = 600_000;

/** Rejects with an FfmpegUnavailableError if `config.ffmpegPath` does not run. */
export async function createVoiceScorer({ config, logger }) {
  const { ffmpegPath, voiceWorkerCount } = config;
  await assertFfmpegAvailable(ffmpegPath);
  await removeLeftoverFiles();

  const pool = new Piscina({
    filename: new URL('worker.js', import.meta.url).href,
    workerData: { ffmpegPath },
    minThreads: 1,
    maxThreads: voiceWorkerCount,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  });
  pool.on('error', (error) => logger.error({ err: error }, 'Voice scoring worker failed'));
  let taskCount = 0;

  return {
    /**
     * `audio` holds a Buffer per part and the passage's `language`. Resolves to `{ estimate,
     * measurements, timeline, methodVersion }`, or to `{ failure: { code, part, reason } }`.
     */
    async score(audio) {
      if (taskCount >= voiceWorkerCount * MAX_TASKS_PER_WORKER) {
        throw new ApiError(503, 'voice_scorer_busy', 'The voice scoring queue is full');
      }
      taskCount += 1;
      try {
        return await pool.run(audio);
      } finally {
        taskCount -= 1;
      }
    },
    close: () => pool.close(),
  };
}
