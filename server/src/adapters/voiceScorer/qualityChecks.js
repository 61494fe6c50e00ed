import { READING_PASSAGES, SPOKEN_VOICE_PARTS, VOICE_METHOD, VOICE_PARTS } from '@naranhi/domain';

const { durations, quality } = VOICE_METHOD;

/** These need only the decoded length, so they run before speech detection. */
export const DECODING_CHECKS = [
  {
    code: 'decode_failed',
    partNames: VOICE_PARTS,
    hasFailed: ({ durationSeconds }) => durationSeconds === 0,
  },
  {
    code: 'too_short',
    partNames: VOICE_PARTS,
    hasFailed: ({ name, durationSeconds }) =>
      durationSeconds < durations[name].minSeconds - quality.durationToleranceSeconds,
  },
  {
    code: 'too_long',
    partNames: VOICE_PARTS,
    hasFailed: ({ name, durationSeconds }) =>
      durationSeconds > durations[name].maxSeconds + quality.durationToleranceSeconds,
  },
];

/** `reason` separates two conditions that share a `code` and need different advice. */
export const SPEECH_CHECKS = [
  {
    code: 'no_speech',
    partNames: SPOKEN_VOICE_PARTS,
    hasFailed: ({ speechSeconds }) => speechSeconds < quality.minSpeechSeconds,
  },
  {
    code: 'background_speech',
    partNames: ['ambientAudio'],
    reason: 'ambient_speech',
    hasFailed: ({ speechSeconds }) => speechSeconds >= quality.maxBackgroundSpeechSeconds,
  },
  {
    code: 'background_speech',
    partNames: ['descriptionAudio'],
    hasFailed: ({
      foregroundPauseRatio,
      pauseRatio,
      backgroundSpeechSeconds,
      pauseSpeechSeconds,
    }) =>
      pauseSpeechSeconds >= quality.maxPauseSpeechSeconds ||
      backgroundSpeechSeconds >= quality.maxBackgroundSpeechSeconds ||
      foregroundPauseRatio - pauseRatio > quality.maxPauseRatioIncrease,
  },
  {
    code: 'low_snr',
    partNames: SPOKEN_VOICE_PARTS,
    hasFailed: ({ snrDb }) => snrDb < quality.minSnrDb,
  },
  {
    code: 'clipping',
    partNames: SPOKEN_VOICE_PARTS,
    hasFailed: ({ clippedFraction }) => clippedFraction > quality.maxClippedFraction,
  },
  {
    code: 'continuous_speech',
    partNames: ['descriptionAudio'],
    hasFailed: ({ speechSeconds, durationSeconds }) =>
      speechSeconds / durationSeconds > quality.maxSpeechFraction,
  },
  {
    code: 'insufficient_speech',
    partNames: ['descriptionAudio'],
    hasFailed: ({ speechSeconds }) => speechSeconds < quality.minDescriptionSpeechSeconds,
  },
  {
    code: 'insufficient_speech',
    partNames: ['descriptionAudio'],
    reason: 'too_few_pauses',
    hasFailed: ({ pauseCount }) => pauseCount < quality.minPauseCount,
  },
  {
    code: 'incomplete_reading',
    partNames: ['readingAudio'],
    hasFailed: ({ speechSeconds }, language) =>
      READING_PASSAGES[language].syllableCount / speechSeconds >
      quality.maxSyllablesPerSpeechSecond,
  },
];

/** Returns `{ code, reason, part }` for the first of `checks` that fails, or null. */
export function findFailure(checks, parts, language) {
  for (const { code, reason = code, partNames, hasFailed } of checks) {
    const failedPart = parts.find(
      (part) => partNames.includes(part.name) && hasFailed(part, language),
    );
    if (failedPart) return { code, reason, part: failedPart.name };
  }
  return null;
}
