import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addVoicePart,
  applyVoiceFailure,
  calculateVoiceScore,
  compareWithVoiceReference,
  createVoiceDraft,
  estimateVoiceBand,
  findMissingVoicePart,
  getVoiceDraftStep,
  READING_PASSAGES,
  skipVoiceReading,
} from '../index.js';

const CONTROL_MEAN = { meanPauseSeconds: Math.exp(-0.192), pauseRatio: 0.307 };

/** Returns measurements with the given `score`. */
function buildMeasurements(score, syllablesPerSecond = null) {
  return { ...CONTROL_MEAN, pauseRatio: 0.307 + score * 0.968 * 2 * 0.081, syllablesPerSecond };
}

function buildDraft(overrides) {
  return {
    ...createVoiceDraft({ id: 'draft-1', cardId: null, language: 'ko', speechFactors: [] }),
    secondsByPart: { ambientAudio: 3, readingAudio: 20, descriptionAudio: 40 },
    ...overrides,
  };
}

function getStepAfterFailures(reasons) {
  const failures = reasons.map((reason) => ({ part: 'descriptionAudio', reason }));
  return getVoiceDraftStep(failures.reduce(applyVoiceFailure, buildDraft()));
}

test("scores the controls' mean as 0", () => {
  assert.ok(Math.abs(calculateVoiceScore(CONTROL_MEAN)) < 1e-9);
});

test("scores the Alzheimer's group's mean as 1.01", () => {
  const score = calculateVoiceScore({ meanPauseSeconds: Math.exp(0.139), pauseRatio: 0.377 });

  assert.equal(score.toFixed(2), '1.01');
});

for (const [score, syllablesPerSecond, language, expectedBand] of [
  [0.49, null, 'ko', 'low'],
  [0.51, null, 'ko', 'moderate'],
  [1.49, null, 'ko', 'moderate'],
  [1.51, null, 'ko', 'elevated'],
  [0, 2.9, 'ko', 'moderate'],
  [0, 3, 'ko', 'low'],
  [0, 2.9, 'en', 'low'],
  [1, 2.9, 'ko', 'moderate'],
  [2, 6, 'ko', 'elevated'],
]) {
  test(`rates score ${score} with reading rate ${syllablesPerSecond} in ${language} as ${expectedBand}`, () => {
    assert.equal(
      estimateVoiceBand(buildMeasurements(score, syllablesPerSecond), language),
      expectedBand,
    );
  });
}

test('compares a measurement with one standard deviation around the mean', () => {
  const verdicts = [0.22, 0.23, 0.38, 0.39].map((value) =>
    compareWithVoiceReference('pauseRatio', value),
  );

  assert.deepEqual(verdicts, ['below', 'within', 'within', 'above']);
});

test('declares the syllable count of the Korean passage', () => {
  const { sentences, syllableCount } = READING_PASSAGES.ko;

  assert.equal(sentences.join('').match(/[가-힣]/g).length, syllableCount);
});

test('asks for the description after the reading is skipped', () => {
  const draft = skipVoiceReading(buildDraft({ secondsByPart: { ambientAudio: 3 } }));

  assert.equal(findMissingVoicePart(draft), 'descriptionAudio');
});

test('removes only the part that failed a quality check', () => {
  const draft = applyVoiceFailure(buildDraft(), { part: 'readingAudio', reason: 'clipping' });

  assert.deepEqual(Object.keys(draft.secondsByPart), ['ambientAudio', 'descriptionAudio']);
});

test('asks about other voices again after a new recording', () => {
  const draft = addVoicePart(buildDraft({ isSingleSpeakerConfirmed: true }), {
    part: 'descriptionAudio',
    durationSeconds: 35,
  });

  assert.equal(getVoiceDraftStep(draft), 'review');
});

test('keeps the language in which the passage was read', () => {
  const draft = addVoicePart(buildDraft(), {
    part: 'descriptionAudio',
    durationSeconds: 35,
    language: 'en',
  });

  assert.equal(draft.language, 'ko');
});

test('refers to a medical institution after two descriptions with little speech', () => {
  assert.equal(getStepAfterFailures(['insufficient_speech', 'insufficient_speech']), 'referral');
});

test('gives advice when the descriptions with little speech are not consecutive', () => {
  assert.equal(
    getStepAfterFailures(['insufficient_speech', 'too_few_pauses', 'insufficient_speech']),
    'advice',
  );
});
