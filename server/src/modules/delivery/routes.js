import { listFaxes, retryFax } from './operatorService.js';
import * as schemas from './schemas.js';
import { getDelivery, retryDelivery, returnToDraft, sendApplication } from './service.js';

const buildFamilyOptions = (schema) => ({ schema, config: { roles: ['family'] } });
const buildOperatorOptions = (schema) => ({ schema, config: { roles: ['operator'] } });

function getKey(request) {
  return { applicationId: request.params.id, ownerId: request.user.id };
}

export default async function registerDeliveryRoutes(app) {
  const { dependencies } = app;

  app.get('/applications/:id/delivery', buildFamilyOptions(schemas.getDelivery), async (request) =>
    getDelivery(dependencies, getKey(request)),
  );

  app.post('/applications/:id/send', buildFamilyOptions(schemas.sendApplication), async (request) => {
    await sendApplication(dependencies, getKey(request), request.body.packetId);
    return getDelivery(dependencies, getKey(request));
  });

  app.post('/applications/:id/retry', buildFamilyOptions(schemas.retryDelivery), async (request) => {
    await retryDelivery(dependencies, getKey(request));
    return getDelivery(dependencies, getKey(request));
  });

  app.post('/applications/:id/return-to-draft', buildFamilyOptions(schemas.returnToDraft), async (request) => {
    await returnToDraft(dependencies, getKey(request));
    return getDelivery(dependencies, getKey(request));
  });

  app.get('/faxes', buildOperatorOptions(schemas.listFaxes), async (request) =>
    listFaxes(dependencies, request.query),
  );

  app.post('/faxes/:id/retry', buildOperatorOptions(schemas.retryFax), async (request, reply) => {
    await retryFax(dependencies, { applicationId: request.params.id, operatorId: request.user.id });
    return reply.code(204).send();
  });
}
