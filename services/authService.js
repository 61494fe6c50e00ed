import { sendRequest } from './apiClient';

/** @returns {import('./apiClient').ApiResponse<'requestSignInCode'>} */
export function requestSignInCode(phone) {
  return sendRequest({ method: 'POST', url: '/auth/code', data: { phone } });
}

/** @returns {import('./apiClient').ApiResponse<'verifySignInCode'>} */
export function verifySignInCode({ phone, code }) {
  return sendRequest({ method: 'POST', url: '/auth/verify', data: { phone, code } });
}

export function revokeSession() {
  return sendRequest({ method: 'DELETE', url: '/auth/session' });
}
