import { sendRequest } from './apiClient';

/** @returns {import('./apiClient').ApiResponse<'listMatches'>} */
export function listMatches() {
  return sendRequest({ url: '/matches' });
}

/** @returns {import('./apiClient').ApiResponse<'getMatch'>} */
export function getMatch(matchId) {
  return sendRequest({ url: `/matches/${matchId}` });
}

/** @returns {import('./apiClient').ApiResponse<'requestMatch'>} */
export function requestMatch(matchId, fields) {
  return sendRequest({ method: 'PUT', url: `/matches/${matchId}`, data: fields });
}

/**
 * @param {'accept' | 'decline' | 'cancel'} action
 * @returns {import('./apiClient').ApiResponse<'acceptMatch'>}
 */
export function changeMatchStatus(matchId, action) {
  return sendRequest({ method: 'POST', url: `/matches/${matchId}/${action}`, data: {} });
}

/** @returns {import('./apiClient').ApiResponse<'listPartnerMatches'>} */
export function listPartnerMatches(params) {
  return sendRequest({ url: '/partner/matches', params });
}
