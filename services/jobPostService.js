import { sendRequest } from './apiClient';

/** @returns {import('./apiClient').ApiResponse<'searchJobPosts'>} */
export function searchJobPosts(params) {
  return sendRequest({ url: '/job-posts', params });
}

/** @returns {import('./apiClient').ApiResponse<'listPartnerJobPosts'>} */
export function listPartnerJobPosts(params) {
  return sendRequest({ url: '/partner/job-posts', params });
}

/** @returns {import('./apiClient').ApiResponse<'getJobPost'>} */
export function getJobPost(jobPostId) {
  return sendRequest({ url: `/job-posts/${jobPostId}` });
}

/** @returns {import('./apiClient').ApiResponse<'saveJobPost'>} */
export function saveJobPost(jobPostId, fields) {
  return sendRequest({ method: 'PUT', url: `/job-posts/${jobPostId}`, data: fields });
}

/** @returns {import('./apiClient').ApiResponse<'closeJobPost'>} */
export function closeJobPost(jobPostId) {
  return sendRequest({ method: 'POST', url: `/job-posts/${jobPostId}/close`, data: {} });
}
