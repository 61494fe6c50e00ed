import apn from '@parse/node-apn';

const INVALID_TOKEN_REASONS = ['BadDeviceToken', 'ExpiredToken', 'Unregistered'];

/** Sends through the APNs provider API. `tlsOptions` are those of `tls.connect`. */
export function createApnsChannel({ url, topic, key, keyId, teamId }, tlsOptions) {
  const { host, port } = new URL(url);
  const provider = new apn.Provider({
    address: host,
    port: Number(port || 443),
    token: { key, keyId, teamId },
    // The job queue retries, with a backoff.
    connectionRetryLimit: 0,
    ...tlsOptions,
  });

  return {
    async send(token, { title, body, data }) {
      const notification = new apn.Notification({
        topic,
        pushType: 'alert',
        collapseId: data.id,
        alert: { title, body },
        sound: 'default',
        // expo-notifications reads a remote notification's data from the key `body`.
        payload: { body: data },
      });
      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return 'sent';

      const reason = failure.response?.reason ?? failure.error.message;
      if (INVALID_TOKEN_REASONS.includes(reason)) return 'invalidToken';
      throw new Error(`APNs did not accept the notification: ${reason}`);
    },

    close: () => new Promise((resolve) => provider.shutdown(resolve)),
  };
}
