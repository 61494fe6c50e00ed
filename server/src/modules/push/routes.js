import { defineEnum, defineObject, defineText, noContentSchema } from '../../schemas.js';
import { upsertDevice } from './repository.js';

const schema = {
  operationId: 'registerPushDevice',
  body: defineObject({
    platform: defineEnum(['android', 'ios']),
    // The pattern also keeps an APNs token, which is a segment of the request path, inside it.
    token: { ...defineText(1024), pattern: '^[\\w:-]+$' },
  }),
  response: { 204: noContentSchema },
};

export default async function registerPushRoutes(app) {
  app.put('/push-device', { schema }, async (request, reply) => {
    const { sessionId } = request.user;
    await upsertDevice(app.dependencies.database, { ...request.body, sessionId });
    return reply.code(204).send();
  });
}
