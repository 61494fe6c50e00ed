import { sendRequest } from './apiClient';

/** Ties the phone's token to the current session. */
export function registerPushDevice({ platform, token }) {
  return sendRequest({ method: 'PUT', url: '/push-device', data: { platform, token } });
}
