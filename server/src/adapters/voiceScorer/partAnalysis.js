import { VOICE_METHOD } from '@naranhi/domain';
import { measureBackgroundSpeech } from './backgroundSpeech.js';
import { applyGain, getPercentile, getSpeakerLevelDb, listFrameLevels } from './frames.js';
import {
  classifyFrames,
  listPauses,
  listSpeechRuns,
  measurePauses,
  sumDurations,
} from './intervals.js';

const { detectorLevelDb, maxGainDb } = VOICE_METHOD.segmentation;
// An AAC encoder can attenuate clipped audio, so its plateaus decode well below full scale.
const CLIPPED_AMPLITUDE = 0.75;

/** Returns the gain that makes speech detection independent of the microphone's distance. */
export function calculateDetectorGainDb(samples) {
  return Math.min(detectorLevelDb - getSpeakerLevelDb(listFrameLevels(samples)), maxGainDb);
}

/** The noise level is a median, so that one cough or tap in a pause does not count as noise. */
function measureSnrDb(levelsDb, speechFlags) {
  const noiseLevelsDb = levelsDb.filter((_, index) => !speechFlags[index]);
  if (noiseLevelsDb.length === 0) return Infinity;
  const speechLevelsDb = levelsDb.filter((_, index) => speechFlags[index]);
  const speechEnergy = speechLevelsDb.reduce((total, levelDb) => total + 10 ** (levelDb / 10), 0);
  return 10 * Math.log10(speechEnergy / speechLevelsDb.length) - getPercentile(noiseLevelsDb, 0.5);
}

function measureClippedFraction(samples) {
  let clippedCount = 0;
  for (let index = 0; index < samples.length; index += 1) {
    if (Math.abs(samples[index]) >= CLIPPED_AMPLITUDE) clippedCount += 1;
  }
  return clippedCount / samples.length;
}

/** Returns what the quality checks and the score need to know about one part. */
export async function analyzePart({ name, samples, durationSeconds }, { detectSpeech, gainDb }) {
  const scaledSamples = applyGain(samples, gainDb);
  const speechFlags = classifyFrames(await detectSpeech(scaledSamples));
  const levelsDb = listFrameLevels(samples);
  const speechRuns = listSpeechRuns(speechFlags);
  const pauses = listPauses(speechRuns);
  return {
    name,
    durationSeconds,
    speechRuns,
    speechSeconds: sumDurations(speechRuns),
    pauses,
    ...measurePauses(pauses),
    ...(name === 'descriptionAudio' &&
      (await measureBackgroundSpeech({ scaledSamples, levelsDb, speechFlags }, detectSpeech))),
    snrDb: measureSnrDb(levelsDb, speechFlags),
    clippedFraction: measureClippedFraction(samples),
  };
}
