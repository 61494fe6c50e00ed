import { sendRequest } from './apiClient';

/** @returns {import('./apiClient').ApiResponse<'searchAddresses'>} */
export function searchAddresses(query) {
  return sendRequest({ url: '/addresses', params: { query } });
}

/** @returns {import('./apiClient').ApiResponse<'listNeighborhoods'>} */
export function listNeighborhoods({ regionCode, query }) {
  return sendRequest({ url: `/districts/${regionCode}/neighborhoods`, params: { query } });
}

/** @returns {import('./apiClient').ApiResponse<'listDistricts'>} */
export function listDistricts() {
  return sendRequest({ url: '/districts' });
}
