import { sendRequest } from './apiClient';

/** @returns {import('./apiClient').ApiResponse<'getAccount'>} */
export function getAccount() {
  return sendRequest({ url: '/account' });
}

/** @returns {import('./apiClient').ApiResponse<'updateAccount'>} */
export function updateAccount(changes) {
  return sendRequest({ method: 'PATCH', url: '/account', data: changes });
}

export function deleteAccount() {
  return sendRequest({ method: 'DELETE', url: '/account' });
}
