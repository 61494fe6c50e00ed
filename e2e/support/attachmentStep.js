import { buildSampleDocument, drawSamplePdf } from '../../server/dev/fixtures/documents.js';
import { createCard, createUser } from './api.js';
import { getButton, openApp, tapButton } from './app.js';
import { saveDraft } from './applicationForm.js';

export const ID_SECTION = "Agent's ID";
export const NOTE_SECTION = "Doctor's note";

const PDF_FILE = { name: '소견서.pdf', mimeType: 'application/pdf' };

export async function buildPdfFile(pageCount) {
  return { ...PDF_FILE, buffer: await drawSamplePdf({ pageCount }) };
}

export async function buildEncryptedPdfFile() {
  const document = await buildSampleDocument();
  document.encrypt({ userPassword: '400315' });
  return { ...PDF_FILE, buffer: Buffer.from(await document.save()) };
}

/** Opens a new account's draft, which lacks only its attachments, at that step. */
export async function openAttachmentStep(page) {
  const user = await createUser();
  const draft = await saveDraft(user, await createCard(user), { step: 'attachments' });
  await openApp(page, user);
  await tapButton(page, 'Continue draft');
  await getButton(page, `Add a photo or file: ${ID_SECTION}`).waitFor();

  const listAttachments = async () =>
    (await user.sendRequest('GET', `/applications/${draft.id}/attachments`)).items;
  return { listAttachments };
}
