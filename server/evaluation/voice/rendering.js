import { Readable } from 'node:stream';
import { VOICE_METHOD } from '@naranhi/domain';
import {
  countSamples,
  encodeSignal,
  generateNoise,
  loopSignal,
  renderSpeechRuns,
} from '../../dev/fixtures/audioSignals.js';
import { isPause, measurePauses } from '../../src/adapters/voiceScorer/intervals.js';

const { minSeconds, maxSeconds } = VOICE_METHOD.durations.descriptionAudio;
// The table holds only pauses, so the speech before the first and after the last is assumed.
const EDGE_SPEECH_SECONDS = 1.5;
// Each person starts this much later in the speech, so that each says different words.
const SPEECH_OFFSET_SECONDS = 7;

export function measureGaps(gaps) {
  return measurePauses(gaps.filter(isPause));
}

/** Returns the gaps that fit in the longest description that the app records. */
export function cropGaps(gaps) {
  const offset = gaps[0].start - EDGE_SPEECH_SECONDS;
  return gaps
    .map(({ start, end }) => ({ start: start - offset, end: end - offset }))
    .filter(({ end }) => end + EDGE_SPEECH_SECONDS <= maxSeconds);
}

/** Returns a description in which `speech` stops during each of `gaps`. */
export function renderDescription(gaps, speech, personIndex) {
  const speechEnd = gaps.at(-1).end + EDGE_SPEECH_SECONDS;
  const seconds = Math.max(speechEnd, minSeconds);
  const speechRuns = [...gaps, { start: speechEnd }].map((gap, index) => ({
    start: gaps[index - 1]?.end ?? 0,
    end: gap.start,
  }));
  const startIndex = countSamples(personIndex * SPEECH_OFFSET_SECONDS);
  return renderSpeechRuns(loopSignal(speech, seconds, startIndex), speechRuns, seconds);
}

/**
 * Scores each of `descriptions` as AAC after `transformSignal`. With `skipsRoomCheck`, the
 * transformation begins only after `ambientAudio`.
 */
export async function scoreDescriptions(scorer, descriptions, condition = {}) {
  const { transformSignal = (signal) => signal, skipsRoomCheck = false } = condition;
  const room = generateNoise(3);
  const ambientAudio = await encodeSignal(skipsRoomCheck ? room : transformSignal(room));

  async function scoreDescription([index, description]) {
    const descriptionAudio = await encodeSignal(transformSignal(description, index));
    return scorer.score({ ambientAudio, descriptionAudio, language: 'ko' });
  }
  return Readable.from(descriptions.entries()).map(scoreDescription, { concurrency: 3 }).toArray();
}
