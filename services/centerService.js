import { sendRequest } from './apiClient';

/** @returns {import('./apiClient').ApiResponse<'searchCenters'>} */
export function searchCenters(params) {
  return sendRequest({ url: '/centers', params });
}

/** @returns {import('./apiClient').ApiResponse<'listCenterPoints'>} */
export function listCenterPoints(params) {
  return sendRequest({ url: '/center-points', params });
}

/** @returns {import('./apiClient').ApiResponse<'getCenter'>} */
export function getCenter(centerId) {
  return sendRequest({ url: `/centers/${centerId}` });
}
