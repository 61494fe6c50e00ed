/** Logs each sign-in code instead of sending it. */
export function createFakeSmsGateway(logger) {
  const codesByPhone = new Map();

  return {
    async send(phone, text) {
      const [smsCode] = /\d{6}/.exec(text);
      codesByPhone.set(phone, smsCode);
      logger.info({ smsCode }, 'Sign-in code');
    },
    getLastCode: (phone) => codesByPhone.get(phone),
  };
}
