import { sendRequest } from './apiClient';

/** @returns {import('./apiClient').ApiResponse<'getDelivery'>} */
export function getDelivery(applicationId) {
  return sendRequest({ url: `/applications/${applicationId}/delivery` });
}

/** @returns {import('./apiClient').ApiResponse<'sendApplication'>} */
export function sendApplication({ applicationId, packetId }) {
  const url = `/applications/${applicationId}/send`;
  return sendRequest({ method: 'POST', url, data: { packetId } });
}

/** @returns {import('./apiClient').ApiResponse<'retryDelivery'>} */
export function retryDelivery(applicationId) {
  return sendRequest({ method: 'POST', url: `/applications/${applicationId}/retry` });
}

/** @returns {import('./apiClient').ApiResponse<'returnToDraft'>} */
export function returnToDraft(applicationId) {
  return sendRequest({ method: 'POST', url: `/applications/${applicationId}/return-to-draft` });
}

/** @returns {import('./apiClient').ApiResponse<'markFiledElsewhere'>} */
export function markFiledElsewhere({ applicationId, filedDate }) {
  const url = `/applications/${applicationId}/filed-elsewhere`;
  return sendRequest({ method: 'PUT', url, data: { filedDate } });
}

/** @returns {import('./apiClient').ApiResponse<'unmarkFiledElsewhere'>} */
export function unmarkFiledElsewhere(applicationId) {
  return sendRequest({ method: 'DELETE', url: `/applications/${applicationId}/filed-elsewhere` });
}

/** @returns {import('./apiClient').ApiResponse<'listFaxes'>} */
export function listFaxes({ status, cursor }) {
  return sendRequest({ url: '/faxes', params: { status, cursor } });
}

export function retryFax(applicationId) {
  return sendRequest({ method: 'POST', url: `/faxes/${applicationId}/retry` });
}
