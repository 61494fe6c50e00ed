import { VOICE_METHOD } from '@naranhi/domain';
import { applyGain, getPercentile, measureLevelDb, splitIntoFrames } from './frames.js';
import {
  classifyFrames,
  listPauses,
  listSpeechRuns,
  measurePauses,
  sumDurations,
} from './intervals.js';

const { detectorLevelDb, maxGainDb } = VOICE_METHOD.segmentation;
const { foregroundRangeDb } = VOICE_METHOD.quality;
// Lossy coding and resampling turn a clipped plateau into a ripple around full scale.
const CLIPPED_AMPLITUDE = 0.98;

const listFrameLevels = (samples) => splitIntoFrames(samples).map(measureLevelDb);
const getSpeakerLevelDb = (levelsDb) => getPercentile(levelsDb, 0.95);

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

/** Returns the pause ratio when frames far below the speaker's level count as silence. */
function measureForegroundPauseRatio(levelsDb, speechFlags) {
  const minLevelDb = getSpeakerLevelDb(levelsDb) - foregroundRangeDb;
  const foregroundFlags = speechFlags.map(
    (isSpeech, index) => isSpeech && levelsDb[index] >= minLevelDb,
  );
  return measurePauses(listPauses(listSpeechRuns(foregroundFlags))).pauseRatio;
}

function measureClippedFraction(samples) {
  return samples.filter((sample) => Math.abs(sample) >= CLIPPED_AMPLITUDE).length / samples.length;
}

/** Returns what the quality checks and the score need to know about one part's `samples`. */
export async function analyzePart(samples, { detectSpeech, gainDb }) {
  const speechFlags = classifyFrames(await detectSpeech(applyGain(samples, gainDb)));
  const levelsDb = listFrameLevels(samples);
  const speechRuns = listSpeechRuns(speechFlags);
  const pauses = listPauses(speechRuns);
  return {
    speechRuns,
    speechSeconds: sumDurations(speechRuns),
    pauses,
    ...measurePauses(pauses),
    foregroundPauseRatio: measureForegroundPauseRatio(levelsDb, speechFlags),
    snrDb: measureSnrDb(levelsDb, speechFlags),
    clippedFraction: measureClippedFraction(samples),
  };
}
