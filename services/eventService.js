import { sendRequest } from './apiClient';

/** @returns {import('./apiClient').ApiResponse<'listEvents'>} */
export function listEvents(params) {
  return sendRequest({ url: '/events', params });
}

/** @returns {import('./apiClient').ApiResponse<'getEvent'>} */
export function getEvent(eventId) {
  return sendRequest({ url: `/events/${eventId}` });
}

/** @returns {import('./apiClient').ApiResponse<'saveEvent'>} */
export function saveEvent(eventId, fields) {
  return sendRequest({ method: 'PUT', url: `/events/${eventId}`, data: fields });
}

/** @returns {import('./apiClient').ApiResponse<'joinEvent'>} */
export function joinEvent(eventId) {
  return sendRequest({ method: 'PUT', url: `/events/${eventId}/entry` });
}

/** @returns {import('./apiClient').ApiResponse<'listEventEntries'>} */
export function listEventEntries(eventId, cursor) {
  return sendRequest({ url: `/events/${eventId}/entries`, params: { cursor } });
}
