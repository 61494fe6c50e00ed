import { getAttachmentCapacityError } from '@naranhi/domain';
import { NotFoundError } from '../../errors.js';
import { lockApplicationRow } from '../applications/repository.js';
import { assertEditable, getApplication } from '../applications/service.js';
import { AttachmentError } from './errors.js';
import * as repository from './repository.js';
import { runInWorker } from './workerPool.js';

const WORKER_URL = new URL('conversion/worker.js', import.meta.url);

/** Returns the row of a draft of `ownerId`, locked until `transaction` ends. */
export async function lockDraft(transaction, { applicationId, ownerId }) {
  const row = await lockApplicationRow(transaction, { applicationId, ownerId });
  if (!row) throw new NotFoundError('Application');
  assertEditable(row);
  return row;
}

async function getAttachment(database, { attachmentId, ownerId }) {
  const attachment = await repository.findAttachment(database, { attachmentId, ownerId });
  if (!attachment) throw new NotFoundError('Attachment');
  return attachment;
}

/** Returns `attachmentId` if it is saved already. Otherwise throws unless `pageCount` pages fit. */
async function checkUpload(database, { attachmentId, applicationId }, pageCount) {
  const attachments = await repository.listAttachments(database, applicationId);
  const savedAttachment = attachments.find(({ id }) => id === attachmentId.toLowerCase());
  if (savedAttachment) return savedAttachment;

  const errorCode = getAttachmentCapacityError(attachments, pageCount);
  if (errorCode) throw new AttachmentError(errorCode);
  return null;
}

/** The draft's lock serializes concurrent uploads, so that together they cannot exceed a limit. */
function storeAttachment({ database, cipher, clock }, upload, { thumbnail, pagePngs }) {
  const { attachmentId, applicationId, kind, file } = upload;
  return database.runTransaction(async (transaction) => {
    await lockDraft(transaction, upload);
    const savedAttachment = await checkUpload(transaction, upload, pagePngs.length);
    if (savedAttachment) return savedAttachment;

    const attachment = await repository.insertAttachment(transaction, {
      id: attachmentId,
      applicationId,
      kind,
      mimeType: file.mimeType,
      encryptedThumbnail: cipher.encryptBuffer(thumbnail),
      encryptedPngs: pagePngs.map(cipher.encryptBuffer),
    });
    if (!attachment) throw new NotFoundError('Attachment');
    await repository.markDraftChanged(transaction, { applicationId, updatedAt: clock.now() });
    return attachment;
  });
}

/** Saves `upload`: `{ attachmentId, applicationId, ownerId, kind, file }`. A repeat changes nothing. */
export async function saveAttachment(dependencies, upload) {
  assertEditable(await getApplication(dependencies, upload));
  const savedAttachment = await checkUpload(dependencies.database, upload, 1);
  if (savedAttachment) return savedAttachment;

  const conversion = await runInWorker(WORKER_URL, 'convertToFaxPages', upload.file);
  if (conversion.errorCode) throw new AttachmentError(conversion.errorCode);
  return storeAttachment(dependencies, upload, conversion);
}

export async function listAttachments(dependencies, { applicationId, ownerId }) {
  await getApplication(dependencies, { applicationId, ownerId });
  return repository.listAttachments(dependencies.database, applicationId);
}

export async function deleteAttachment({ database, clock }, { attachmentId, ownerId }) {
  const { applicationId } = await getAttachment(database, { attachmentId, ownerId });
  await database.runTransaction(async (transaction) => {
    await lockDraft(transaction, { applicationId, ownerId });
    await repository.deleteAttachment(transaction, attachmentId);
    await repository.markDraftChanged(transaction, { applicationId, updatedAt: clock.now() });
  });
}

export async function getThumbnailJpeg({ database, cipher }, { attachmentId, ownerId }) {
  const { encryptedThumbnail } = await getAttachment(database, { attachmentId, ownerId });
  return cipher.decryptBuffer(encryptedThumbnail);
}

export async function getPagePng({ database, cipher }, { attachmentId, ownerId, pageNumber }) {
  await getAttachment(database, { attachmentId, ownerId });
  const page = await repository.findPage(database, { attachmentId, pageNumber });
  if (!page) throw new NotFoundError('Page');
  return cipher.decryptBuffer(page.encryptedPng);
}
