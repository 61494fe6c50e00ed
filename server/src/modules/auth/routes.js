import { parseMobilePhone, removeSeparators, SIGN_IN_CODE_LIFETIME_SECONDS } from '@naranhi/domain';
import { ValidationError } from '../../errors.js';
import { findAccount } from '../account/repository.js';
import { deleteSession } from './repository.js';
import * as schemas from './schemas.js';
import { sendSignInCode, verifySignInCode } from './service.js';

function readPhone(request) {
  const phone = parseMobilePhone(request.body.phone);
  if (!phone) throw new ValidationError({ phone: 'invalid_mobile_phone' });
  return phone;
}

export default async function registerAuthRoutes(app) {
  const { config, database } = app.dependencies;
  const codeLimits = [
    app.createHourlyLimit({ name: 'signInCodesPerIp', max: config.signInCodesPerIpHour }),
    app.createHourlyLimit({
      name: 'signInCodesPerPhone',
      max: config.signInCodesPerPhoneHour,
      keyGenerator: readPhone,
    }),
  ];

  app.post(
    '/auth/code',
    { schema: schemas.requestSignInCode, config: { isPublic: true }, preHandler: codeLimits },
    async (request) => {
      await sendSignInCode(app.dependencies, readPhone(request));
      return { expiresInSeconds: SIGN_IN_CODE_LIFETIME_SECONDS };
    },
  );

  app.post(
    '/auth/verify',
    { schema: schemas.verifySignInCode, config: { isPublic: true } },
    async (request) => {
      const { token, userId } = await verifySignInCode(app.dependencies, {
        phone: readPhone(request),
        code: removeSeparators(request.body.code),
      });
      return { token, account: await findAccount(database, userId) };
    },
  );

  app.delete('/auth/session', { schema: schemas.signOut }, async (request, reply) => {
    await deleteSession(database, request.user.sessionId);
    return reply.code(204).send();
  });
}
