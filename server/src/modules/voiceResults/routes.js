import { allowRoles } from '../../routeOptions.js';
import { listVoiceResults } from './repository.js';
import * as schemas from './schemas.js';
import { createVoiceResult, deleteVoiceResult, getVoiceResult } from './service.js';
import { readUpload } from './upload.js';

function getResultKey(request) {
  return { resultId: request.params.id, ownerId: request.user.id };
}

export default async function registerVoiceResultRoutes(app) {
  const { dependencies } = app;
  const { database } = dependencies;
  const uploadOptions = {
    schema: schemas.createVoiceResult,
    config: { roles: ['family'], multipartBody: schemas.uploadBodySchema },
    preHandler: app.createHourlyLimit({
      name: 'Voice upload',
      max: dependencies.config.voiceUploadsPerHour,
      keyGenerator: (request) => request.user.id,
    }),
  };

  app.get('/voice-results', allowRoles(['family'], schemas.listVoiceResults), async (request) => ({
    items: await listVoiceResults(database, request.user.id),
    nextCursor: null,
  }));

  app.get('/voice-results/:id', allowRoles(['family'], schemas.getVoiceResult), async (request) =>
    getVoiceResult(database, getResultKey(request)),
  );

  app.put('/voice-results/:id', uploadOptions, async (request) =>
    createVoiceResult(dependencies, getResultKey(request), await readUpload(request)),
  );

  app.delete(
    '/voice-results/:id',
    allowRoles(['family'], schemas.deleteVoiceResult),
    async (request, reply) => {
      await deleteVoiceResult(database, getResultKey(request));
      return reply.code(204).send();
    },
  );
}
