import { createApnsChannel } from './apns.js';
import { createFcmChannel } from './fcm.js';

/**
 * `send({ platform, token }, { title, body, data })` resolves to `sent`, `invalidToken` or
 * `unconfigured`, and rejects if the message should be sent again later.
 */
export function createPushSender({ fcm, apns }, logger) {
  if (!fcm) logger.warn('FCM_SERVICE_ACCOUNT_FILE is unset, so Android phones receive no push');
  if (!apns) logger.warn('APNS_KEY_FILE is unset, so iPhones receive no push');
  const channels = { android: fcm && createFcmChannel(fcm), ios: apns && createApnsChannel(apns) };

  return {
    send: async ({ platform, token }, message) =>
      channels[platform]?.send(token, message) ?? 'unconfigured',
    close: async () => channels.ios?.close(),
  };
}
