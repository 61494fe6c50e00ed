/** Logs each push instead of sending it. */
export function createFakePushSender(logger) {
  return {
    async send({ platform }, { title }) {
      logger.info({ platform, title }, 'Push');
      return 'sent';
    },
  };
}
