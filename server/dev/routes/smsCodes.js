/** Lets flow tests read the code that the fake SMS gateway received. */
export default async function registerSmsCodeRoutes(app) {
  app.get('/sms-codes/:phone', { config: { isPublic: true } }, async (request) => ({
    smsCode: app.dependencies.smsGateway.getLastCode(request.params.phone),
  }));
}
