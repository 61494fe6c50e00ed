import { sendRequest } from './apiClient';

/** @returns {import('./apiClient').ApiResponse<'listFeeTables'>} */
export function listFeeTables() {
  return sendRequest({ url: '/fee-tables' });
}

/** @returns {import('./apiClient').ApiResponse<'addFeeTable'>} */
export function addFeeTable(year) {
  return sendRequest({ method: 'PUT', url: `/fee-tables/${year}`, data: {} });
}

/** @returns {import('./apiClient').ApiResponse<'updateFeeTable'>} */
export function updateFeeTable({ year, ...changes }) {
  return sendRequest({ method: 'PATCH', url: `/fee-tables/${year}`, data: changes });
}
