import { sendRequest } from './apiClient';

/** @returns {import('./apiClient').ApiResponse<'getOwnCenterClaim'>} */
export function getOwnClaim() {
  return sendRequest({ url: '/center-claim' });
}

/** @returns {import('./apiClient').ApiResponse<'submitCenterClaim'>} */
export function submitClaim(claimId, fields) {
  return sendRequest({ method: 'PUT', url: `/center-claims/${claimId}`, data: fields });
}

export function withdrawClaim(claimId) {
  return sendRequest({ method: 'DELETE', url: `/center-claims/${claimId}` });
}

/** @returns {import('./apiClient').ApiResponse<'listCenterClaims'>} */
export function listClaims(params) {
  return sendRequest({ url: '/center-claims', params });
}

/**
 * @param {'approve' | 'reject' | 'revoke'} action
 * @returns {import('./apiClient').ApiResponse<'approveCenterClaim'>}
 */
export function reviewClaim(claimId, action, reason) {
  return sendRequest({
    method: 'POST',
    url: `/center-claims/${claimId}/${action}`,
    data: { reason },
  });
}

/** @returns {import('./apiClient').ApiResponse<'getPartnerProfile'>} */
export function getPartnerProfile() {
  return sendRequest({ url: '/partner/profile' });
}

/** @returns {import('./apiClient').ApiResponse<'savePartnerProfile'>} */
export function savePartnerProfile(fields) {
  return sendRequest({ method: 'PUT', url: '/partner/profile', data: fields });
}

/** @returns {import('./apiClient').ApiResponse<'savePartnerPin'>} */
export function savePartnerPin(point) {
  return sendRequest({ method: 'PUT', url: '/partner/pin', data: point });
}
