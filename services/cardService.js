import { sendRequest } from './apiClient';

/** @returns {import('./apiClient').ApiResponse<'listCards'>} */
export function listCards() {
  return sendRequest({ url: '/cards' });
}
