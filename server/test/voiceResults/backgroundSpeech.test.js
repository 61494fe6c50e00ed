import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generateNoise } from '../../dev/fixtures/audioSignals.js';
import { synthesizeSpeech } from '../../dev/fixtures/voice.js';
import { measureBackgroundSpeech } from '../../src/adapters/voiceScorer/backgroundSpeech.js';
import { applyGain, listFrameLevels } from '../../src/adapters/voiceScorer/frames.js';
import { loadSpeechDetector } from '../../src/adapters/voiceScorer/speechDetector.js';

const detectSpeech = await loadSpeechDetector();
const speech = await synthesizeSpeech({ seconds: 4, speechSeconds: 4, pauseSeconds: 0 });
const quietSpeech = applyGain(speech, -20);

async function measurePauseSpeech(scaledSamples, { isSpeech }) {
  const levelsDb = listFrameLevels(scaledSamples);
  const recording = { scaledSamples, levelsDb, speechFlags: levelsDb.map(() => isSpeech) };
  return (await measureBackgroundSpeech(recording, detectSpeech)).pauseSpeechSeconds;
}

test('finds a quiet voice in the frames that were classified as pauses', async () => {
  assert.ok((await measurePauseSpeech(quietSpeech, { isSpeech: false })) > 3);
});

test('finds no voice in pauses that hold room noise', async () => {
  assert.equal(await measurePauseSpeech(generateNoise(4), { isSpeech: false }), 0);
});

test('finds no voice in a recording without pauses', async () => {
  assert.equal(await measurePauseSpeech(quietSpeech, { isSpeech: true }), 0);
});
