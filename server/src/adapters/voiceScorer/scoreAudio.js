import { estimateVoiceBand, READING_PASSAGES, VOICE_METHOD } from '@naranhi/domain';
import { measureSpan } from './intervals.js';
import { mapLongestFirst } from './partOrder.js';
import { findFailure, SPEECH_CHECKS } from './qualityChecks.js';

const findPart = (parts, name) => parts.find((part) => part.name === name);
const roundValue = (value) => Number(value.toFixed(3));
const roundInterval = ({ start, end }) => ({ start: roundValue(start), end: roundValue(end) });

function buildResult(parts, language) {
  const description = findPart(parts, 'descriptionAudio');
  const reading = findPart(parts, 'readingAudio');
  const { syllableCount } = READING_PASSAGES[language];
  const { speechRuns, pauses } = description;
  const measurements = {
    meanPauseSeconds: roundValue(description.meanPauseSeconds),
    pauseRatio: roundValue(description.pauseRatio),
    syllablesPerSecond: reading
      ? roundValue(syllableCount / measureSpan(reading.speechRuns))
      : null,
  };
  return {
    estimate: estimateVoiceBand(measurements, language),
    measurements,
    timeline: {
      ...roundInterval({ start: speechRuns[0].start, end: speechRuns.at(-1).end }),
      pauses: pauses.map(roundInterval),
    },
    methodVersion: VOICE_METHOD.version,
  };
}

/** `runTask(name, input)` runs an export of worker.js. The parts are analyzed in parallel. */
export async function scoreAudio(audio, runTask) {
  const { failure: decodingFailure, decodedParts, gainDb } = await runTask('decodeParts', audio);
  if (decodingFailure) return { failure: decodingFailure };

  const parts = await mapLongestFirst(decodedParts, (decodedPart) =>
    runTask('analyzeDecodedPart', { decodedPart, gainDb }),
  );
  const failure = findFailure(SPEECH_CHECKS, parts, audio.language);
  return failure ? { failure } : buildResult(parts, audio.language);
}
