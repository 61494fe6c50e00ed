// The two steps of scoring that run in a worker thread.
import { VOICE_PARTS } from '@naranhi/domain';
import { Piscina } from 'piscina';
import { decodeAudio } from './decoder.js';
import { SAMPLE_RATE } from './frames.js';
import { analyzePart, calculateDetectorGainDb } from './partAnalysis.js';
import { mapLongestFirst } from './partOrder.js';
import { DECODING_CHECKS, findFailure } from './qualityChecks.js';
import { loadSpeechDetector } from './speechDetector.js';

// Longer than any accepted part, so a part that is cut here fails as too_long.
const MAX_DECODED_SECONDS = 60;

const { ffmpegPath } = Piscina.workerData;
const detectSpeech = await loadSpeechDetector();

async function decodePart(name, bytes) {
  const samples = await decodeAudio(bytes, { ffmpegPath, maxSeconds: MAX_DECODED_SECONDS });
  return { name, samples, durationSeconds: samples.length / SAMPLE_RATE };
}

/**
 * Returns `{ decodedParts, gainDb }` or `{ failure }`. The description's gain applies to every
 * part, so the room is judged relative to the speaker.
 */
export async function decodeParts(audio) {
  const decodedParts = await mapLongestFirst(
    VOICE_PARTS.filter((name) => audio[name]),
    (name) => decodePart(name, audio[name]),
  );
  const failure = findFailure(DECODING_CHECKS, decodedParts);
  if (failure) return { failure };

  const description = decodedParts.find(({ name }) => name === 'descriptionAudio');
  return { decodedParts, gainDb: calculateDetectorGainDb(description.samples) };
}

export function analyzeDecodedPart({ decodedPart, gainDb }) {
  return analyzePart(decodedPart, { detectSpeech, gainDb });
}
