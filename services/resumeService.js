import { sendRequest } from './apiClient';

/** @returns {import('./apiClient').ApiResponse<'getOwnResume'>} */
export function getOwnResume() {
  return sendRequest({ url: '/resume' });
}

/** @returns {import('./apiClient').ApiResponse<'saveResume'>} */
export function saveResume(fields) {
  return sendRequest({ method: 'PUT', url: '/resume', data: fields });
}

/** @returns {import('./apiClient').ApiResponse<'searchResumes'>} */
export function searchResumes(params) {
  return sendRequest({ url: '/resumes', params });
}

/** @returns {import('./apiClient').ApiResponse<'getResume'>} */
export function getResume(resumeId) {
  return sendRequest({ url: `/resumes/${resumeId}` });
}
