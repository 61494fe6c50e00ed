import { expect, test } from '@playwright/test';
import { getButton, getText, navigateTo, tapButton } from '../support/app.js';
import {
  advanceTimer,
  completeRoomCheck,
  configureMicrophone,
  giveConsent,
  openVoiceCheck,
  startRecording,
  submitRecordings,
} from '../support/voice.js';

const RECORDING_TIMEOUT = { timeout: 70_000 };

configureMicrophone();

test('acceptance 9: a denied microphone shows the explanation, and nothing is uploaded', async ({
  page,
}) => {
  const uploadUrls = [];
  page.on(
    'request',
    (request) => request.url().includes('/voice-results/') && uploadUrls.push(request.url()),
  );
  await openVoiceCheck(page, { isMicrophoneAllowed: false });

  await tapButton(page, 'Next');
  await giveConsent(page);
  await tapButton(page, 'Open phone settings');

  await expect(getText(page, 'The voice check needs the microphone.')).toBeVisible();
  expect(await page.evaluate(() => globalThis.preview.adapters.linking.openedUrls)).toEqual([
    'app-settings:',
  ]);
  expect(uploadUrls).toEqual([]);
});

test('speech through the microphone gets its band from the real scorer', async ({ page }) => {
  const { card } = await openVoiceCheck(page);
  await completeRoomCheck(page);

  await startRecording(page, 'Read this aloud');
  await expect(page.getByRole('timer')).toHaveText(/0:3/, RECORDING_TIMEOUT);
  await tapButton(page, "I've finished reading");
  await startRecording(page, 'Tell us about this picture');
  await getText(page, 'Did anyone else speak?').waitFor(RECORDING_TIMEOUT);
  await submitRecordings(page);

  await expect(page.getByRole('heading', { name: 'Elevated' })).toBeVisible();
  await expect(getText(page, 'This is not a diagnosis.')).toBeVisible();
  await navigateTo(page, 'CardDetail', { cardId: card.id });
  await expect(getButton(page, /Elevated/)).toBeVisible();
});

test('a recording that was made offline reaches the server after a restart', async ({
  page,
  context,
}) => {
  await openVoiceCheck(page);
  await completeRoomCheck(page);
  await context.setOffline(true);
  await tapButton(page, "Skip if you can't read it");
  await startRecording(page, 'Tell us about this picture');
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[01]/);
  await advanceTimer(page, 50);
  await submitRecordings(page);
  await getText(page, "We couldn't send the recording").waitFor();

  await context.setOffline(false);
  await page.reload();
  await navigateTo(page, 'VoiceCheck');
  await tapButton(page, 'Retry');

  await expect(getText(page, 'The recording is too short')).toBeVisible();
});
