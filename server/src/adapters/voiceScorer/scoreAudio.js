import { estimateVoiceBand, READING_PASSAGES, VOICE_METHOD, VOICE_PARTS } from '@naranhi/domain';
import { decodeAudio } from './decoder.js';
import { SAMPLE_RATE } from './frames.js';
import { measureSpan } from './intervals.js';
import { analyzePart, calculateDetectorGainDb } from './partAnalysis.js';
import { DECODING_CHECKS, findFailure, SPEECH_CHECKS } from './qualityChecks.js';

// Longer than any accepted part, so a part that is cut here fails as too_long.
const MAX_DECODED_SECONDS = 60;

const findPart = (parts, name) => parts.find((part) => part.name === name);
const roundValue = (value) => Number(value.toFixed(3));
const roundInterval = ({ start, end }) => ({ start: roundValue(start), end: roundValue(end) });

function decodeParts(audio, ffmpegPath) {
  return Promise.all(
    VOICE_PARTS.filter((name) => audio[name]).map(async (name) => {
      const samples = await decodeAudio(audio[name], {
        ffmpegPath,
        maxSeconds: MAX_DECODED_SECONDS,
      });
      return { name, samples, durationSeconds: samples.length / SAMPLE_RATE };
    }),
  );
}

/** Every part gets the description's gain, so the room is judged relative to the speaker. */
async function analyzeParts(decodedParts, detectSpeech) {
  const gainDb = calculateDetectorGainDb(findPart(decodedParts, 'descriptionAudio').samples);
  const parts = [];
  for (const { samples, ...part } of decodedParts) {
    parts.push({ ...part, ...(await analyzePart(samples, { detectSpeech, gainDb })) });
  }
  return parts;
}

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

export async function scoreAudio(audio, { ffmpegPath, detectSpeech }) {
  const decodedParts = await decodeParts(audio, ffmpegPath);
  const decodingFailure = findFailure(DECODING_CHECKS, decodedParts);
  if (decodingFailure) return { failure: decodingFailure };

  const parts = await analyzeParts(decodedParts, detectSpeech);
  const failure = findFailure(SPEECH_CHECKS, parts, audio.language);
  return failure ? { failure } : buildResult(parts, audio.language);
}
