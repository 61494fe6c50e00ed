import { sendRequest } from './apiClient';

/** @returns {import('./apiClient').ApiResponse<'createPacket'>} */
export function createPacket(applicationId) {
  return sendRequest({ method: 'POST', url: `/applications/${applicationId}/packet`, data: {} });
}

/** @returns {Promise<ArrayBuffer>} */
export function getPacketPdf(applicationId) {
  return sendRequest({ url: `/applications/${applicationId}/packet`, responseType: 'arraybuffer' });
}

/** @returns {import('./apiClient').ApiResponse<'getPacketPage'>} */
export function getPacketPage(applicationId, pageNumber) {
  return sendRequest({ url: `/applications/${applicationId}/packet/pages/${pageNumber}` });
}
