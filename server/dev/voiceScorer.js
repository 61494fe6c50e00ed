import { FfmpegUnavailableError } from '../src/adapters/voiceScorer/decoder.js';
import { createVoiceScorer } from '../src/adapters/voiceScorer/index.js';
import { ApiError } from '../src/errors.js';

/** Returns the real scorer. Without ffmpeg, it warns and returns one that answers 503. */
export async function createDevVoiceScorer({ config, logger }) {
  try {
    return await createVoiceScorer({ config, logger });
  } catch (error) {
    if (!(error instanceof FfmpegUnavailableError)) throw error;
    logger.warn(`${error.message} Everything else is served.`);
    return {
      async score() {
        throw new ApiError(503, 'voice_scorer_unavailable', error.message);
      },
      async close() {},
    };
  }
}
