import { sendRequest } from './apiClient';

/** @returns {import('./apiClient').ApiResponse<'listTestResults'>} */
export function listTestResults() {
  return sendRequest({ url: '/test-results' });
}
