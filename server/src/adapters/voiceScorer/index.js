import { Piscina } from 'piscina';
import { ApiError } from '../../errors.js';
import { assertFfmpegAvailable } from './decoder.js';
import { scoreAudio } from './scoreAudio.js';
import { removeLeftoverFiles } from './temporaryFile.js';

// The longest check takes a worker about 1.5 s, so a full queue drains within the app's timeout.
const MAX_CHECKS_PER_WORKER = 10;

/** Rejects with an FfmpegUnavailableError if `config.ffmpegPath` does not run. */
export async function createVoiceScorer({ config, logger }) {
  const { ffmpegPath, voiceWorkerCount } = config;
  await assertFfmpegAvailable(ffmpegPath);
  await removeLeftoverFiles();

  const pool = new Piscina({
    filename: new URL('worker.js', import.meta.url).href,
    workerData: { ffmpegPath },
    name: 'decodeParts',
    minThreads: voiceWorkerCount,
    maxThreads: voiceWorkerCount,
  });
  pool.on('error', (error) => logger.error({ err: error }, 'Voice scoring worker failed'));
  const runTask = (name, input) => pool.run(input, { name });
  let checkCount = 0;

  return {
    /**
     * `audio` holds a Buffer per part and the passage's `language`. Resolves to `{ estimate,
     * measurements, timeline, methodVersion }`, or to `{ failure: { code, part, reason } }`.
     */
    async score(audio) {
      if (checkCount >= voiceWorkerCount * MAX_CHECKS_PER_WORKER) {
        throw new ApiError(503, 'voice_scorer_busy', 'The voice scoring queue is full');
      }
      checkCount += 1;
      try {
        return await scoreAudio(audio, runTask);
      } finally {
        checkCount -= 1;
      }
    },
    close: () => pool.close(),
  };
}
