import { VOICE_METHOD } from '@naranhi/domain';
import {
  applyGain,
  FRAME_SECONDS,
  getPercentile,
  measureLevelDb,
  splitIntoFrames,
} from './frames.js';
import {
  classifyFrames,
  listPauses,
  listSpeechRuns,
  measurePauses,
  sumDurations,
} from './intervals.js';

const { detectorLevelDb, maxGainDb } = VOICE_METHOD.segmentation;
const { foregroundRangeDb, wordEdgeSeconds } = VOICE_METHOD.quality;
const WORD_EDGE_FRAME_COUNT = Math.round(wordEdgeSeconds / FRAME_SECONDS);
// An AAC encoder can attenuate clipped audio, so its plateaus decode well below full scale.
const CLIPPED_AMPLITUDE = 0.75;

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

/**
 * Measures two signs of a second, quieter voice: the pause ratio when frames far below the
 * speaker's level count as silence, and the quiet speech that is not the edge of a louder word.
 */
function measureBackgroundSpeech(levelsDb, speechFlags) {
  const minLevelDb = getSpeakerLevelDb(levelsDb) - foregroundRangeDb;
  const loudFlags = levelsDb.map((levelDb) => levelDb >= minLevelDb);
  const isNearLoudFrame = (index) =>
    loudFlags
      .slice(Math.max(index - WORD_EDGE_FRAME_COUNT, 0), index + WORD_EDGE_FRAME_COUNT + 1)
      .includes(true);

  const foregroundFlags = speechFlags.map((isSpeech, index) => isSpeech && loudFlags[index]);
  const backgroundFrames = speechFlags.filter(
    (isSpeech, index) => isSpeech && !isNearLoudFrame(index),
  );
  return {
    foregroundPauseRatio: measurePauses(listPauses(listSpeechRuns(foregroundFlags))).pauseRatio,
    backgroundSpeechSeconds: backgroundFrames.length * FRAME_SECONDS,
  };
}

function measureClippedFraction(samples) {
  let clippedCount = 0;
  for (let index = 0; index < samples.length; index += 1) {
    if (Math.abs(samples[index]) >= CLIPPED_AMPLITUDE) clippedCount += 1;
  }
  return clippedCount / samples.length;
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
    ...measureBackgroundSpeech(levelsDb, speechFlags),
    snrDb: measureSnrDb(levelsDb, speechFlags),
    clippedFraction: measureClippedFraction(samples),
  };
}
