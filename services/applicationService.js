import { sendRequest } from './apiClient';

/** @returns {import('./apiClient').ApiResponse<'listApplications'>} */
export function listApplications() {
  return sendRequest({ url: '/applications' });
}

/** @returns {import('./apiClient').ApiResponse<'getApplication'>} */
export function getApplication(applicationId) {
  return sendRequest({ url: `/applications/${applicationId}` });
}
