// Three signs of a second, quieter voice.
import { VOICE_METHOD } from '@naranhi/domain';
import { FRAME_SECONDS, getSpeakerLevelDb, joinSamples, splitIntoFrames } from './frames.js';
import { classifyFrames, listPauses, listSpeechRuns, measurePauses } from './intervals.js';

const { foregroundRangeDb, wordEdgeSeconds, pauseSampleSeconds } = VOICE_METHOD.quality;
const WORD_EDGE_FRAME_COUNT = Math.round(wordEdgeSeconds / FRAME_SECONDS);
const PAUSE_SAMPLE_FRAME_COUNT = Math.round(pauseSampleSeconds / FRAME_SECONDS);

const sumFlaggedSeconds = (flags) => flags.filter(Boolean).length * FRAME_SECONDS;

/** Returns the pause ratio when speech far below the speaker's level counts as silence. */
function measureForegroundPauseRatio(speechFlags, loudFlags) {
  const foregroundFlags = speechFlags.map((isSpeech, index) => isSpeech && loudFlags[index]);
  return measurePauses(listPauses(listSpeechRuns(foregroundFlags))).pauseRatio;
}

/** Returns the seconds of quiet speech that are not the edge of a louder word. */
function measureQuietSpeech(speechFlags, loudFlags) {
  const isNearLoudFrame = (index) =>
    loudFlags
      .slice(Math.max(index - WORD_EDGE_FRAME_COUNT, 0), index + WORD_EDGE_FRAME_COUNT + 1)
      .includes(true);
  return sumFlaggedSeconds(
    speechFlags.map((isSpeech, index) => isSpeech && !isNearLoudFrame(index)),
  );
}

/**
 * Returns the seconds of speech in the last pauses, rated without the speech around them. The
 * detector adapts to the louder voice, and so misses a quieter one in a short pause.
 */
async function measureSpeechInPauses({ scaledSamples, speechFlags }, detectSpeech) {
  const pauseFrames = splitIntoFrames(scaledSamples).filter((_, index) => !speechFlags[index]);
  if (pauseFrames.length === 0) return 0;
  const pauseSamples = joinSamples(pauseFrames.slice(-PAUSE_SAMPLE_FRAME_COUNT));
  return sumFlaggedSeconds(classifyFrames(await detectSpeech(pauseSamples)));
}

export async function measureBackgroundSpeech(recording, detectSpeech) {
  const { levelsDb, speechFlags } = recording;
  const minLevelDb = getSpeakerLevelDb(levelsDb) - foregroundRangeDb;
  const loudFlags = levelsDb.map((levelDb) => levelDb >= minLevelDb);
  return {
    foregroundPauseRatio: measureForegroundPauseRatio(speechFlags, loudFlags),
    backgroundSpeechSeconds: measureQuietSpeech(speechFlags, loudFlags),
    pauseSpeechSeconds: await measureSpeechInPauses(recording, detectSpeech),
  };
}
