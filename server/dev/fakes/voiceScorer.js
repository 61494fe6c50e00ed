import { buildVoiceScore } from '../fixtures/voiceScores.js';

/** Returns the fixed band `estimate` for any audio. */
export function createFakeVoiceScorer(estimate = 'moderate') {
  return { score: async () => buildVoiceScore(estimate), close: async () => {} };
}
