import { sendRequest } from './apiClient';

/** @returns {import('./apiClient').ApiResponse<'getFollowUp'>} */
export function getFollowUp(applicationId) {
  return sendRequest({ url: `/applications/${applicationId}/follow-up` });
}

/** @returns {import('./apiClient').ApiResponse<'updateFollowUp'>} */
export function updateFollowUp(applicationId, changes) {
  const url = `/applications/${applicationId}/follow-up`;
  return sendRequest({ method: 'PATCH', url, data: changes });
}

/** @returns {import('./apiClient').ApiResponse<'recordDecision'>} */
export function recordDecision(applicationId, fields) {
  const url = `/applications/${applicationId}/decision`;
  return sendRequest({ method: 'PUT', url, data: fields });
}

/** @returns {import('./apiClient').ApiResponse<'openDoctorNote'>} */
export function openDoctorNote(applicationId) {
  return sendRequest({ method: 'PUT', url: `/applications/${applicationId}/doctor-note` });
}
