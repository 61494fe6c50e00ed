import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  encodeSignal,
  generateNoise,
  mixSignals,
  SPEECH_LEVEL_DB,
} from '../../dev/fixtures/audioSignals.js';
import {
  SPEECH_PATTERNS,
  synthesizeRecording,
  synthesizeSpeech,
  synthesizeVoiceParts,
} from '../../dev/fixtures/voice.js';
import { applyGain } from '../../src/adapters/voiceScorer/frames.js';
import { createVoiceScorer } from '../../src/adapters/voiceScorer/index.js';
import { buildScorerOptions } from '../support/voice.js';

const scorer = await createVoiceScorer(buildScorerOptions());
const validParts = await synthesizeVoiceParts();
const description = await synthesizeSpeech(SPEECH_PATTERNS.moderate);
const continuousSpeech = await synthesizeSpeech({
  seconds: 32,
  speechSeconds: 32,
  pauseSeconds: 0,
});
after(() => scorer.close());

function scoreParts(overrides) {
  return scorer.score({ ...validParts, language: 'ko', ...overrides });
}

function assertNear(actual, expected, tolerance) {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `${actual} is not ${expected} ± ${tolerance}`,
  );
}

for (const band of ['low', 'moderate', 'elevated']) {
  test(`rates pauses of ${SPEECH_PATTERNS[band].pauseSeconds} s as ${band}`, async () => {
    const descriptionAudio = await synthesizeRecording(SPEECH_PATTERNS[band]);

    assert.equal((await scoreParts({ descriptionAudio })).estimate, band);
  });
}

test('measures the pauses that were synthesized', async () => {
  const { measurements, timeline } = await scoreParts();

  assert.equal(timeline.pauses.length, 12);
  assertNear(measurements.meanPauseSeconds, 0.7, 0.1);
  assertNear(measurements.pauseRatio, 0.3, 0.04);
});

test('raises low to moderate for a slow Korean reading', async () => {
  const readingAudio = await synthesizeRecording({ ...SPEECH_PATTERNS.reading, seconds: 32 });

  const { estimate, measurements } = await scoreParts({ readingAudio });

  assertNear(measurements.syllablesPerSecond, 80 / 32, 0.05);
  assert.equal(estimate, 'moderate');
});

for (const [name, buildAudio] of Object.entries({
  'a recording that is 20 dB quieter': () => encodeSignal(applyGain(description, -20)),
  'a 44.1 kHz stereo m4a': () => encodeSignal(description, 'm4a', ['-ar', '44100', '-ac', '2']),
  'a WAV file': () => encodeSignal(description, 'wav'),
})) {
  test(`gives the same band for ${name}`, async () => {
    assert.equal((await scoreParts({ descriptionAudio: await buildAudio() })).estimate, 'moderate');
  });
}

const defineSpeech = (seconds, speechSeconds, pauseSeconds) => () =>
  synthesizeRecording({ seconds, speechSeconds, pauseSeconds });
const clipSignal = (signal) => signal.map((sample) => Math.min(Math.max(sample, -1), 1));
const defineMix = (background) => () => encodeSignal(mixSignals(description, background));

const REFUSALS_BY_PART = {
  ambientAudio: [
    ['an empty file', () => Buffer.alloc(0), 'decode_failed'],
    ['speech', defineSpeech(3, 1.5, 1.5), 'background_speech', 'ambient_speech'],
  ],
  readingAudio: [
    ['43 s', defineSpeech(43, 4, 1), 'too_long'],
    ['6 s of speech', defineSpeech(8, 3, 1), 'incomplete_reading'],
  ],
  descriptionAudio: [
    ['a 28-byte header', () => validParts.descriptionAudio.subarray(0, 28), 'decode_failed'],
    ['a text file', () => Buffer.from('녹음이 아닌 글'.repeat(500)), 'decode_failed'],
    ['a format that is not allowed', () => encodeSignal(description, 'au'), 'decode_failed'],
    ['27 s', defineSpeech(27, 2, 1), 'too_short'],
    ['90 s', defineSpeech(90, 2, 1), 'too_long'],
    ['silence', () => encodeSignal(new Float32Array(description.length)), 'no_speech'],
    ['noise', () => encodeSignal(generateNoise(32, SPEECH_LEVEL_DB)), 'no_speech'],
    ['a second voice 20 dB down', defineMix(applyGain(continuousSpeech, -20)), 'background_speech'],
    ['10 dB SNR', defineMix(generateNoise(32, SPEECH_LEVEL_DB - 10)), 'low_snr'],
    [
      'an overloaded microphone',
      () => encodeSignal(clipSignal(applyGain(description, 26))),
      'clipping',
    ],
    ['speech without pauses', () => encodeSignal(continuousSpeech), 'continuous_speech'],
    ['7 s of speech', defineSpeech(32, 1, 4), 'insufficient_speech'],
    ['3 pauses', defineSpeech(32, 6, 2), 'insufficient_speech', 'too_few_pauses'],
  ],
};

for (const [part, refusals] of Object.entries(REFUSALS_BY_PART)) {
  for (const [name, buildAudio, code, reason = code] of refusals) {
    test(`refuses ${name} as ${part} with ${code}`, async () => {
      assert.deepEqual(await scoreParts({ [part]: await buildAudio() }), {
        failure: { code, part, reason },
      });
    });
  }
}
