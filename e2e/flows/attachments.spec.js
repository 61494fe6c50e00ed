import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { API_URL } from '../support/urls.js';
import { getButton, getText, tapButton } from '../support/app.js';
import { openCompleteDraft } from '../support/applicationForm.js';
import { attachPhoto, buildPhotoFile, pickFile } from '../support/attachments.js';
import {
  buildEncryptedPdfFile,
  buildPdfFile,
  ID_SECTION,
  NOTE_SECTION,
  openAttachmentStep,
} from '../support/attachmentStep.js';

function countDeviceFiles(page) {
  return page.evaluate(async () => (await (await caches.open('files')).keys()).length);
}

test('previews each page of an attached PDF', async ({ page }) => {
  await openAttachmentStep(page);
  await pickFile(page, NOTE_SECTION, await buildPdfFile(2));

  await tapButton(page, /^Fax preview of/);
  await tapButton(page, 'Next page');

  await expect(page.getByRole('img', { name: 'Page 2 of 2' })).toBeVisible();
});

test('removes an attachment from the server', async ({ page }) => {
  const { listAttachments } = await openAttachmentStep(page);
  await attachPhoto(page, ID_SECTION);

  await tapButton(page, 'Remove Photo 1');
  await tapButton(page, 'Remove');

  await expect.poll(listAttachments).toEqual([]);
});

test('names the cause of a refused file and keeps the other attachments', async ({ page }) => {
  const { listAttachments } = await openAttachmentStep(page);
  await attachPhoto(page, ID_SECTION);

  await pickFile(page, NOTE_SECTION, await buildEncryptedPdfFile());

  await expect(getText(page, /This PDF is password-protected/)).toBeVisible();
  expect(await listAttachments()).toHaveLength(1);
});

test('uploads a photo once, after a failure and a restart', async ({ page }) => {
  const { listAttachments } = await openAttachmentStep(page);
  await page.route(`${API_URL}/attachments/*`, (route) => route.abort());
  await pickFile(page, ID_SECTION, await buildPhotoFile());
  await getText(page, 'Not uploaded yet').waitFor();

  await page.reload();
  await tapButton(page, 'Continue draft');
  await getText(page, 'Not uploaded yet').waitFor();
  await page.unrouteAll();
  await tapButton(page, 'Retry');

  await expect.poll(() => countDeviceFiles(page)).toBe(0);
  expect(await listAttachments()).toHaveLength(1);
});

test("discarding a draft offline deletes the phone's copy of its photo", async ({ page }) => {
  await openAttachmentStep(page);
  await page.context().setOffline(true);
  await pickFile(page, ID_SECTION, await buildPhotoFile());
  expect(await countDeviceFiles(page)).toBe(1);

  await tapButton(page, 'Close the form');
  await tapButton(page, 'Discard this draft');
  await tapButton(page, 'Discard');

  await expect.poll(() => countDeviceFiles(page)).toBe(0);
});

test('shares the PDF that the server will fax', async ({ page }) => {
  const { user, draft } = await openCompleteDraft(page);
  const downloadPromise = page.waitForEvent('download');

  await getButton(page, 'Save or share').click();

  const sharedPdf = await readFile(await (await downloadPromise).path());
  const storedPdf = await user.sendRequest('GET', `/applications/${draft.id}/packet`);
  expect(sharedPdf.equals(Buffer.from(storedPdf))).toBe(true);
});
