import { JWT } from 'google-auth-library';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const TIMEOUT_MS = 10_000;

/** INVALID_ARGUMENT also reports a bad payload, in which case a violation names another field. */
function isTokenInvalid({ details = [] }) {
  const errorCode = details.find((detail) => detail.errorCode)?.errorCode;
  const violations = details.flatMap((detail) => detail.fieldViolations ?? []);
  const isPayloadValid = violations.every(({ field }) => field === 'message.token');
  return errorCode === 'UNREGISTERED' || (errorCode === 'INVALID_ARGUMENT' && isPayloadValid);
}

/** Sends through the FCM HTTP v1 API, as the service account of `email` and `key`. */
export function createFcmChannel({ url, projectId, email, key }, fetchImplementation = fetch) {
  const client = new JWT({
    email,
    key,
    scopes: [MESSAGING_SCOPE],
    transporterOptions: { fetchImplementation, timeout: TIMEOUT_MS },
  });

  return {
    async send(token, { title, body, data }) {
      // A retried message has the same tag, so it replaces the first instead of appearing twice.
      const android = { priority: 'HIGH', notification: { tag: data.id } };
      try {
        await client.request({
          method: 'POST',
          url: new URL(`/v1/projects/${projectId}/messages:send`, url),
          data: { message: { token, notification: { title, body }, data, android } },
        });
        return 'sent';
      } catch (error) {
        if (isTokenInvalid(error.response?.data?.error ?? {})) return 'invalidToken';
        throw error;
      }
    },
  };
}
