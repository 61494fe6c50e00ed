import { sendRequest } from './apiClient';

/** @returns {import('./apiClient').ApiResponse<'listNotifications'>} */
export function listNotifications(cursor) {
  return sendRequest({ url: '/notifications', params: { cursor } });
}

export function markNotificationRead(notificationId) {
  return sendRequest({ method: 'PUT', url: `/notifications/${notificationId}/read` });
}

export function markAllNotificationsRead() {
  return sendRequest({ method: 'PUT', url: '/notifications/read' });
}
