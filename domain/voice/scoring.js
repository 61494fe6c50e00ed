import { VOICE_METHOD } from './method.js';

export const VOICE_BANDS = ['low', 'moderate', 'elevated'];

const { controls, minScores, minKoreanSyllablesPerSecond } = VOICE_METHOD;

function calculateZScore(value, { mean, standardDeviation }) {
  return (value - mean) / standardDeviation;
}

function getTypicalRange({ mean, standardDeviation }) {
  return [mean - standardDeviation, mean + standardDeviation];
}

/** `[minimum, maximum]` by measurement: the controls' mean ± one standard deviation. */
export const VOICE_REFERENCE_RANGES = {
  meanPauseSeconds: getTypicalRange(controls.logMeanPause).map(Math.exp),
  pauseRatio: getTypicalRange(controls.pauseRatio),
};

/** Returns the distance from the controls' mean, in their standard deviations. */
export function calculateVoiceScore({ meanPauseSeconds, pauseRatio }) {
  const durationZScore = calculateZScore(Math.log(meanPauseSeconds), controls.logMeanPause);
  const ratioZScore = calculateZScore(pauseRatio, controls.pauseRatio);
  return calculateZScore((durationZScore + ratioZScore) / 2, controls.meanZScore);
}

/** Returns the band of the pauses alone. */
export function getPauseBand(measurements) {
  const score = calculateVoiceScore(measurements);
  if (score >= minScores.elevated) return 'elevated';
  return score >= minScores.moderate ? 'moderate' : 'low';
}

/** `syllablesPerSecond` is null if the reading was skipped. Only Korean has a threshold. */
export function isSlowReading({ syllablesPerSecond }, language) {
  if (language !== 'ko' || syllablesPerSecond === null) return false;
  return syllablesPerSecond < minKoreanSyllablesPerSecond;
}

export function estimateVoiceBand(measurements, language) {
  const pauseBand = getPauseBand(measurements);
  return pauseBand === 'low' && isSlowReading(measurements, language) ? 'moderate' : pauseBand;
}

/** Returns `below`, `within` or `above`. `name` is a key of VOICE_REFERENCE_RANGES. */
export function compareWithVoiceReference(name, value) {
  const [minimum, maximum] = VOICE_REFERENCE_RANGES[name];
  if (value < minimum) return 'below';
  return value > maximum ? 'above' : 'within';
}
