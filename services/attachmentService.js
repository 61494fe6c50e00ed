import { sendRequest, sendUpload } from './apiClient';

/** @returns {import('./apiClient').ApiResponse<'listAttachments'>} */
export function listAttachments(applicationId) {
  return sendRequest({ url: `/applications/${applicationId}/attachments` });
}

/** @returns {import('./apiClient').ApiResponse<'saveAttachment'>} */
export function saveAttachment({ id, applicationId, kind }, filePart, onProgress) {
  const formData = new FormData();
  formData.append('applicationId', applicationId);
  formData.append('kind', kind);
  formData.append('file', filePart);
  return sendUpload({ url: `/attachments/${id}`, formData, onProgress });
}

export function deleteAttachment(attachmentId) {
  return sendRequest({ method: 'DELETE', url: `/attachments/${attachmentId}` });
}

/** @returns {import('./apiClient').ApiResponse<'getAttachmentThumbnail'>} */
export function getAttachmentThumbnail(attachmentId) {
  return sendRequest({ url: `/attachments/${attachmentId}/thumbnail` });
}

/** @returns {import('./apiClient').ApiResponse<'getAttachmentPage'>} */
export function getAttachmentPage(attachmentId, pageNumber) {
  return sendRequest({ url: `/attachments/${attachmentId}/pages/${pageNumber}` });
}
