import { expect, test } from '@playwright/test';
import { API_URL } from '../support/urls.js';
import { getButton, getText, tapButton } from '../support/app.js';
import { openCompleteDraft, PREVIEW_BUTTON_NAME } from '../support/applicationForm.js';
import { attachPhoto, buildPhotoFile, pickFile } from '../support/attachments.js';
import {
  buildEncryptedPdfFile,
  buildPdfFile,
  ID_SECTION,
  NOTE_SECTION,
  openAttachmentStep,
} from '../support/attachmentStep.js';
import {
  captureScreen,
  captureWithoutData,
  failRequests,
  holdRequests,
} from '../support/capture.js';

const UPLOAD_PATTERN = `${API_URL}/attachments/*`;
const SERVER_ERROR = { status: 500, json: { code: 'internal_error' } };

const waitForPage = (page, name) => page.getByRole('img', { name }).waitFor();

test('choosing a file', async ({ page }) => {
  await openAttachmentStep(page);
  await captureScreen(page, 'attachments/empty');

  await tapButton(page, 'Next');
  await captureScreen(page, 'attachments/missing');

  await tapButton(page, `Add a photo or file: ${ID_SECTION}`);
  await captureScreen(page, 'attachments/sources');

  await page.evaluate(() => {
    globalThis.preview.adapters.pickers.isCameraDenied = true;
  });
  await tapButton(page, 'Take a photo');
  await captureScreen(page, 'attachments/camera-denied');
});

test('attached files', async ({ page }) => {
  await openAttachmentStep(page);
  await attachPhoto(page, ID_SECTION);
  await pickFile(page, ID_SECTION, await buildPdfFile(2));
  await getButton(page, 'Fax preview of File 2').waitFor();
  await captureScreen(page, 'attachments/attached');

  await tapButton(page, 'Fax preview of Photo 1');
  await waitForPage(page, 'Page 1 of 1');
  await captureScreen(page, 'attachments/fax-preview');

  await tapButton(page.getByRole('dialog'), 'Close');
  await tapButton(page, 'Remove Photo 1');
  await captureScreen(page, 'attachments/remove');

  await tapButton(page, 'Cancel');
  await pickFile(page, NOTE_SECTION, await buildEncryptedPdfFile());
  await captureScreen(page, 'attachments/refused', getText(page, /password-protected/));
});

test('pending upload', async ({ page }) => {
  await openAttachmentStep(page);
  await page.context().setOffline(true);
  await pickFile(page, ID_SECTION, await buildPhotoFile());
  await captureScreen(page, 'attachments/offline');

  await page.route(UPLOAD_PATTERN, (route) => route.fulfill(SERVER_ERROR));
  await page.context().setOffline(false);
  await captureScreen(page, 'attachments/failed', getText(page, 'Not uploaded yet'));

  await page.route(UPLOAD_PATTERN, () => {});
  await tapButton(page, 'Retry');
  await captureScreen(page, 'attachments/uploading');
  await expect(getButton(page, 'Retry')).toHaveCount(0);
});

test('attachment list states', async ({ page }) => {
  const queryKey = ['attachments'];
  await openAttachmentStep(page);

  await holdRequests(page);
  const skeleton = page.getByRole('progressbar', { name: 'Loading' });
  await captureWithoutData(page, 'attachments/list-loading', { queryKey, locator: skeleton });
  await failRequests(page);
  const retryButton = getButton(page, 'Retry');
  await captureWithoutData(page, 'attachments/list-error', { queryKey, locator: retryButton });
});

test('packet viewer', async ({ page }) => {
  await openCompleteDraft(page);
  await captureScreen(page, 'packet/actions', getButton(page, PREVIEW_BUTTON_NAME));

  await tapButton(page, PREVIEW_BUTTON_NAME);
  await tapButton(page, 'Next page');
  await waitForPage(page, 'Page 2 of 4');
  await captureScreen(page, 'packet/viewer');

  await tapButton(page, 'Zoom in');
  await captureScreen(page, 'packet/viewer-zoomed');

  await failRequests(page);
  await tapButton(page, 'Next page');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'packet/viewer-error');
});
