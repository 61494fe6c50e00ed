// An interval is `{ start, end }` in seconds.
import { VOICE_METHOD } from '@naranhi/domain';
import { FRAME_SECONDS } from './frames.js';

const { speechStartProbability, speechEndProbability, minSpeechSeconds, minPauseSeconds } =
  VOICE_METHOD.segmentation;

const getDuration = ({ start, end }) => end - start;

export function sumDurations(intervals) {
  return intervals.reduce((total, interval) => total + getDuration(interval), 0);
}

/** Returns the time from the start of the first interval to the end of the last. */
export function measureSpan(intervals) {
  return intervals.at(-1).end - intervals[0].start;
}

/** Returns a flag per frame. Hysteresis keeps a probability near one threshold from flickering. */
export function classifyFrames(probabilities) {
  let isSpeech = false;
  return probabilities.map((probability) => {
    isSpeech = isSpeech
      ? probability >= speechEndProbability
      : probability > speechStartProbability;
    return isSpeech;
  });
}

export function listSpeechRuns(speechFlags) {
  const runs = [];
  speechFlags.forEach((isSpeech, index) => {
    if (!isSpeech) return;
    if (!speechFlags[index - 1]) runs.push({ start: index * FRAME_SECONDS });
    runs.at(-1).end = (index + 1) * FRAME_SECONDS;
  });
  return runs.filter((run) => getDuration(run) >= minSpeechSeconds);
}

export function isPause(gap) {
  return getDuration(gap) >= minPauseSeconds;
}

export function listPauses(speechRuns) {
  const gaps = speechRuns
    .slice(1)
    .map((run, index) => ({ start: speechRuns[index].end, end: run.start }));
  return gaps.filter(isPause);
}

export function measurePauses(pauses) {
  if (pauses.length === 0) return { pauseCount: 0, meanPauseSeconds: 0, pauseRatio: 0 };
  const pauseSeconds = sumDurations(pauses);
  return {
    pauseCount: pauses.length,
    meanPauseSeconds: pauseSeconds / pauses.length,
    pauseRatio: pauseSeconds / measureSpan(pauses),
  };
}
