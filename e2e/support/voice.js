import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from '@playwright/test';
import { encodeSignal, generateNoise } from '../../server/dev/fixtures/audioSignals.js';
import { SPEECH_PATTERNS, synthesizeSpeech } from '../../server/dev/fixtures/voice.js';
import { createCard, createUser } from './api.js';
import { getText, navigateTo, openApp, tapButton, tapCheckbox, tapRadio } from './app.js';
import { buildLaunchOptions } from './chromium.js';

/**
 * Plays a file into Chromium's microphone in the tests of the calling file. It restarts with each
 * recording: 5 s of a quiet room, then speech with the long pauses of an `elevated` result.
 */
export function configureMicrophone() {
  const audioPath = join(tmpdir(), `naranhi-microphone-${process.pid}.wav`);
  test.use({
    launchOptions: buildLaunchOptions([
      '--deny-permission-prompts',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${audioPath}`,
    ]),
  });
  test.beforeAll(async () => {
    const signal = await synthesizeSpeech({ ...SPEECH_PATTERNS.elevated, seconds: 55 });
    signal.set(generateNoise(5));
    await writeFile(audioPath, await encodeSignal(signal, 'wav'));
  });
  test.afterAll(() => rm(audioPath));
}

export async function openVoiceCheck(page, { isMicrophoneAllowed = true } = {}) {
  const user = await createUser();
  const card = await createCard(user);
  if (isMicrophoneAllowed) await page.context().grantPermissions(['microphone']);
  await openApp(page, user);
  await navigateTo(page, 'VoiceCheck', { cardId: card.id });
  return { user, card };
}

export async function giveConsent(page) {
  await tapCheckbox(page, '김순자 agrees');
  await tapButton(page, 'Agree and continue');
}

export async function completeRoomCheck(page) {
  await tapButton(page, 'Next');
  await giveConsent(page);
  await tapButton(page, 'None of these apply');
  await tapButton(page, 'Check the room');
}

export async function startRecording(page, heading) {
  await getText(page, heading).waitFor();
  await tapButton(page, 'Start recording');
  await page.getByRole('timer').waitFor();
}

/** Advances only the timer of the current recording, so its audio stays shorter. */
export async function advanceTimer(page, seconds) {
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + seconds * 1000);
}

export async function submitRecordings(page) {
  await tapRadio(page, 'No, only one person spoke');
  await tapButton(page, 'Send and see the result');
}
