import { sendRequest } from './apiClient';

/** @returns {import('./apiClient').ApiResponse<'listOffers'>} */
export function listOffers(params) {
  return sendRequest({ url: '/offers', params });
}

/** @returns {import('./apiClient').ApiResponse<'getOffer'>} */
export function getOffer(offerId) {
  return sendRequest({ url: `/offers/${offerId}` });
}

/** @returns {import('./apiClient').ApiResponse<'sendOffer'>} */
export function sendOffer(offerId, fields) {
  return sendRequest({ method: 'PUT', url: `/offers/${offerId}`, data: fields });
}

/**
 * @param {'accept' | 'decline' | 'withdraw'} action
 * @returns {import('./apiClient').ApiResponse<'acceptOffer'>}
 */
export function changeOfferStatus(offerId, action) {
  return sendRequest({ method: 'POST', url: `/offers/${offerId}/${action}`, data: {} });
}
