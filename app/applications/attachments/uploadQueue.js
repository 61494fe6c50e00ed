import { ATTACHMENT_EXTENSIONS_BY_MIME_TYPE, getAttachmentFileError } from '@naranhi/domain';
import { randomUUID } from 'expo-crypto';
import { ApiError } from '@/services/apiError';
import { deleteAttachment, saveAttachment } from '@/services/attachmentService';
import { queryClient } from '@/services/queryClient';
import { isUploadPending, uploadStore, useUploadProgress } from './uploadStore';

const REFUSAL_STATUSES = [400, 404, 409, 413, 415, 422];

const getQueue = (session) => session.getStore(uploadStore).getState();

/** The name is generated, because Android cannot send a Korean file name in a multipart header. */
function getFileName({ id, mimeType }) {
  return `${id}.${ATTACHMENT_EXTENSIONS_BY_MIME_TYPE[mimeType] ?? 'bin'}`;
}

export function getUploadPath(upload) {
  return `attachments/${getFileName(upload)}`;
}

/** Applies `update(attachments)` to the cached list of `applicationId`, and then refetches it. */
export function updateCachedAttachments(applicationId, update) {
  const queryKey = ['attachments', applicationId];
  queryClient.setQueryData(queryKey, (attachments = []) => update(attachments));
  queryClient.invalidateQueries({ queryKey });
}

/** Moves the picked `file` into the account's storage, where it stays until the server has it. */
async function enqueueUpload(session, { applicationId, kind }, file) {
  const errorCode = getAttachmentFileError(file);
  const status = errorCode ? 'refused' : 'waiting';
  const { mimeType } = file;
  const upload = { id: randomUUID(), applicationId, kind, mimeType, status, errorCode };
  await session.storage.importFile(getUploadPath(upload), file.uri);
  getQueue(session).addUpload(upload);
}

/** Queues the files that `openPicker()` resolves to for `pickerTarget`, and returns their count. */
export async function enqueuePickedFiles(session, pickerTarget, openPicker) {
  const store = session.getStore(uploadStore);
  store.setState({ pickerTarget });
  const files = await openPicker().finally(() => store.setState({ pickerTarget: null }));
  for (const file of files) await enqueueUpload(session, pickerTarget, file);
  return files.length;
}

export async function removeUpload(session, upload) {
  getQueue(session).removeUpload(upload.id);
  await session.storage.removeFile(getUploadPath(upload));
}

export function retryUpload(session, upload) {
  getQueue(session).updateUpload(upload.id, { status: 'waiting', errorCode: null });
}

async function transferFile(session, upload) {
  await session.flushOutbox();
  const filePart = await session.storage.createUploadPart(getUploadPath(upload), {
    name: getFileName(upload),
    type: upload.mimeType,
  });
  const attachment = await saveAttachment(upload, filePart, (fraction) =>
    useUploadProgress.setState({ fraction }),
  );

  const wasRemovedInFlight = !getQueue(session).uploads.some(({ id }) => id === upload.id);
  if (wasRemovedInFlight) return deleteAttachment(upload.id);

  updateCachedAttachments(upload.applicationId, (attachments) => [
    ...attachments.filter(({ id }) => id !== upload.id),
    attachment,
  ]);
  return removeUpload(session, upload);
}

async function sendUpload(session, upload) {
  useUploadProgress.setState({ uploadId: upload.id, fraction: 0 });
  try {
    await transferFile(session, upload);
  } catch (error) {
    const status = REFUSAL_STATUSES.includes(error.status) ? 'refused' : 'failed';
    getQueue(session).updateUpload(upload.id, {
      status,
      errorCode: error.code ?? 'internal_error',
    });
    if (status === 'failed') throw error;
  } finally {
    useUploadProgress.setState({ uploadId: null });
  }
}

/** Sends the outbox and the pending uploads, or only `uploadId`. Rejects on a transient failure. */
export async function flushUploads(session, uploadId) {
  const isDue = (upload) => isUploadPending(upload) && (!uploadId || upload.id === uploadId);
  const findNextUpload = () => getQueue(session).uploads.find(isDue);
  for (let upload = findNextUpload(); upload; upload = findNextUpload()) {
    await sendUpload(session, upload);
  }
  await session.flushOutbox();
}

/** Throws if a file of `applicationId` is still queued after a flush, which means it was refused. */
export function assertFilesUploaded(session, applicationId) {
  if (getQueue(session).uploads.some((upload) => upload.applicationId === applicationId)) {
    throw new ApiError({ code: 'refused_file_remains' });
  }
}
