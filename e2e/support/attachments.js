import { expect } from '@playwright/test';
import { drawIdentityPhoto } from '../../server/dev/fixtures/documents.js';
import { getButton, tapButton } from './app.js';

export async function buildPhotoFile() {
  return { name: '소견서.jpg', mimeType: 'image/jpeg', buffer: await drawIdentityPhoto() };
}

/** Picks `file`, `{ name, mimeType, buffer }`, in the attachment section titled `sectionTitle`. */
export async function pickFile(page, sectionTitle, file) {
  await tapButton(page, `Add a photo or file: ${sectionTitle}`);
  const fileChooserPromise = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose from files');
  await (await fileChooserPromise).setFiles(file);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Attaches a photo, and waits until the server has it. */
export async function attachPhoto(page, sectionTitle) {
  const previewButtons = getButton(page, /^Fax preview of/);
  const previousCount = await previewButtons.count();
  await pickFile(page, sectionTitle, await buildPhotoFile());
  await previewButtons.nth(previousCount).waitFor();
}
