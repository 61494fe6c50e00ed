export const SAMPLE_RATE = 16_000;

/** Silero VAD classifies frames of 32 ms. Levels use the same frames. */
export const FRAME_LENGTH = 512;
export const FRAME_SECONDS = FRAME_LENGTH / SAMPLE_RATE;

// Keeps the level of digital silence finite, at -100 dB.
const MIN_POWER = 1e-10;

export function countFrames(samples) {
  return Math.floor(samples.length / FRAME_LENGTH);
}

export function splitIntoFrames(samples) {
  return Array.from({ length: countFrames(samples) }, (_, index) =>
    samples.subarray(index * FRAME_LENGTH, (index + 1) * FRAME_LENGTH),
  );
}

/** Returns the mean power of `samples` in dB relative to full scale. */
export function measureLevelDb(samples) {
  let energy = 0;
  for (let index = 0; index < samples.length; index += 1) energy += samples[index] ** 2;
  return 10 * Math.log10(Math.max(energy / samples.length, MIN_POWER));
}

export function getPercentile(values, fraction) {
  const sortedValues = values.toSorted((first, second) => first - second);
  return sortedValues[Math.floor(fraction * (values.length - 1))];
}

export function listFrameLevels(samples) {
  return splitIntoFrames(samples).map(measureLevelDb);
}

export function getSpeakerLevelDb(levelsDb) {
  return getPercentile(levelsDb, 0.95);
}

export function joinSamples(sampleArrays) {
  const samples = new Float32Array(sampleArrays.reduce((total, { length }) => total + length, 0));
  let offset = 0;
  for (const sampleArray of sampleArrays) {
    samples.set(sampleArray, offset);
    offset += sampleArray.length;
  }
  return samples;
}

/** Returns a Float32Array. On a million samples, a loop is several times faster than `map`. */
export function scaleSamples(samples, factor) {
  const scaledSamples = new Float32Array(samples);
  for (let index = 0; index < scaledSamples.length; index += 1) scaledSamples[index] *= factor;
  return scaledSamples;
}

export function applyGain(samples, gainDb) {
  return scaleSamples(samples, 10 ** (gainDb / 20));
}
