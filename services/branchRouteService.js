import { sendRequest } from './apiClient';

/** @returns {import('./apiClient').ApiResponse<'getBranchRoute'>} */
export function getBranchRoute(regionCode) {
  return sendRequest({ url: `/branch-routes/${regionCode}` });
}

/** @returns {import('./apiClient').ApiResponse<'listBranchRoutes'>} */
export function listBranchRoutes() {
  return sendRequest({ url: '/branch-routes' });
}

/** @returns {import('./apiClient').ApiResponse<'confirmBranchRoute'>} */
export function confirmBranchRoute(regionCode, fields) {
  return sendRequest({ method: 'PUT', url: `/branch-routes/${regionCode}`, data: fields });
}
