import { expect, test } from '@playwright/test';
import { buildVoiceResult } from '../../server/dev/fixtures/voiceScores.js';
import { API_URL } from '../support/urls.js';
import { createCard, createUser } from '../support/api.js';
import { getButton, getText, navigateTo, openApp, tapButton, tapCheckbox } from '../support/app.js';
import { captureQueryStates, captureScreen } from '../support/capture.js';
import {
  advanceTimer,
  completeRoomCheck,
  configureMicrophone,
  giveConsent,
  openVoiceCheck,
  startRecording,
  submitRecordings,
} from '../support/voice.js';

const UPLOAD_PATTERN = `${API_URL}/voice-results/*`;
const PICTURE_HEADING = 'Tell us about this picture';
// The level meter is empty at first, and gains one bar per microphone poll.
const LEVEL_METER_FILL_MS = 7000;

configureMicrophone();

/** Stops the timer at `seconds`, so that the recording does not end during the capture. */
async function captureRecording(page, name, seconds) {
  await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + seconds * 1000);
  await page.waitForTimeout(LEVEL_METER_FILL_MS);
  await captureScreen(page, name);
}

function simulateAppSwitch() {
  for (const value of ['hidden', 'visible']) {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }
}

async function recordDescription(page) {
  await startRecording(page, PICTURE_HEADING);
  await advanceTimer(page, 50);
}

test('preparation and recording', async ({ page, context }) => {
  await openVoiceCheck(page, { isMicrophoneAllowed: false });
  await captureScreen(page, 'voice/person');
  await tapButton(page, 'Next');
  await captureScreen(page, 'voice/consent');
  await giveConsent(page);
  await getButton(page, 'Open phone settings').waitFor();
  await captureScreen(page, 'voice/permission-denied');

  await context.grantPermissions(['microphone']);
  await tapButton(page, "I've allowed it");
  await tapCheckbox(page, 'Hearing loss');
  await captureScreen(page, 'voice/speech-factors');
  await tapButton(page, 'Next');
  await captureScreen(page, 'voice/room');
  await tapButton(page, 'Check the room');
  await getButton(page, 'Start recording').waitFor();
  await captureScreen(page, 'voice/reading');
  await startRecording(page, 'Read this aloud');
  await captureRecording(page, 'voice/reading-recording', 18);
  await tapButton(page, "I've finished reading");

  await getText(page, PICTURE_HEADING).waitFor();
  await captureScreen(page, 'voice/picture');
  await tapButton(page, 'Enlarge the picture');
  await captureScreen(page, 'voice/picture-enlarged');
  await tapButton(page, 'Close');
  await startRecording(page, PICTURE_HEADING);
  await captureRecording(page, 'voice/picture-recording', 12);
  await page.evaluate(simulateAppSwitch);
  await getText(page, 'interrupted the recording').waitFor();
  await captureScreen(page, 'voice/interrupted');
  await recordDescription(page);
  await getText(page, 'Did anyone else speak?').waitFor();
  await captureScreen(page, 'voice/review');
});

test('upload and quality checks', async ({ page, context }) => {
  const { card } = await openVoiceCheck(page);
  await completeRoomCheck(page);
  await tapButton(page, "Skip if you can't read it");
  await recordDescription(page);
  await page.route(UPLOAD_PATTERN, () => {});
  await submitRecordings(page);
  await captureScreen(page, 'voice/uploading');
  await expect(getButton(page, 'Retry')).toHaveCount(0);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'voice/upload-failed');
  await page.unroute(UPLOAD_PATTERN);
  await context.setOffline(true);
  await tapButton(page, 'Retry');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'voice/upload-offline');
  await context.setOffline(false);

  await tapButton(page, 'Back');
  await navigateTo(page, 'VoiceCheck', { cardId: card.id });
  await captureScreen(page, 'voice/unsent');

  const code = 'insufficient_speech';
  const json = { code, fieldErrors: { descriptionAudio: code } };
  await page.route(UPLOAD_PATTERN, (route) => route.fulfill({ status: 422, json }));
  await tapButton(page, 'Retry');
  await getButton(page, 'Record this part again').waitFor();
  await captureScreen(page, 'voice/advice');

  await tapButton(page, 'Record this part again');
  await recordDescription(page);
  await submitRecordings(page);
  await getButton(page, 'End the check').waitFor();
  await captureScreen(page, 'voice/referral');
});

test('result and history', async ({ page }) => {
  const user = await createUser();
  const { id: cardId } = await createCard(user);
  const items = [
    { id: 'january', estimate: 'moderate', speechFactors: ['hearingLoss', 'sedatives'] },
    { id: 'october', estimate: 'elevated', createdAt: '2026-10-14T03:00:00Z' },
    { id: 'july', estimate: 'low', createdAt: '2026-07-02T03:00:00Z' },
  ].map((overrides) => buildVoiceResult({ cardId, ...overrides }));
  await page.route(`${API_URL}/voice-results`, (route) => route.fulfill({ json: { items } }));
  await openApp(page, user);

  await navigateTo(page, 'CardDetail', { cardId });
  await captureScreen(page, 'voice/card-detail');
  await tapButton(page, /Moderate/);
  await captureScreen(page, 'voice/result');
  await tapButton(page, 'How this works');
  await captureScreen(page, 'voice/method');
  await tapButton(page, 'Close');
  await tapButton(page, 'Compare with past results');
  await captureScreen(page, 'voice/history');
  await navigateTo(page, 'VoiceHistory', { cardId: null });
  await captureScreen(page, 'voice/history-empty');
  await captureQueryStates(page, 'voice/history');
});

test('result states', async ({ page }) => {
  const items = ['low', 'elevated'].map((estimate) => buildVoiceResult({ id: estimate, estimate }));
  await page.route(`${API_URL}/voice-results`, (route) => route.fulfill({ json: { items } }));
  await openApp(page, await createUser());

  for (const { id } of items) {
    await navigateTo(page, 'VoiceResult', { resultId: id });
    await captureScreen(page, `voice/result-${id}`);
  }
  await tapButton(page, 'Delete this result');
  await captureScreen(page, 'voice/result-delete');
  await tapButton(page, 'Cancel');
  await captureQueryStates(page, 'voice/result');
});

test('person states', async ({ page }) => {
  await openApp(page, await createUser());
  await navigateTo(page, 'VoiceCheck');
  await captureScreen(page, 'voice/person-without-cards');
  await captureQueryStates(page, 'voice/person');
});
