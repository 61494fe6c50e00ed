import { getApplicationKey } from '../applications/routes.js';
import { listFaxes, retryFax } from './operatorService.js';
import * as schemas from './schemas.js';
import { getDelivery, retryDelivery, returnToDraft, sendApplication } from './service.js';

const buildFamilyOptions = (schema) => ({ schema, config: { roles: ['family'] } });
const buildOperatorOptions = (schema) => ({ schema, config: { roles: ['operator'] } });

export default async function registerDeliveryRoutes(app) {
  const { dependencies } = app;

  app.get('/applications/:id/delivery', buildFamilyOptions(schemas.getDelivery), async (request) =>
    getDelivery(dependencies, getApplicationKey(request)),
  );

  app.post(
    '/applications/:id/send',
    buildFamilyOptions(schemas.sendApplication),
    async (request) => {
      await sendApplication(dependencies, getApplicationKey(request), request.body.packetId);
      return getDelivery(dependencies, getApplicationKey(request));
    },
  );

  app.post(
    '/applications/:id/retry',
    buildFamilyOptions(schemas.retryDelivery),
    async (request) => {
      await retryDelivery(dependencies, getApplicationKey(request));
      return getDelivery(dependencies, getApplicationKey(request));
    },
  );

  app.post(
    '/applications/:id/return-to-draft',
    buildFamilyOptions(schemas.returnToDraft),
    async (request) => {
      await returnToDraft(dependencies, getApplicationKey(request));
      return getDelivery(dependencies, getApplicationKey(request));
    },
  );

  app.get('/faxes', buildOperatorOptions(schemas.listFaxes), async (request) =>
    listFaxes(dependencies, request.query),
  );

  app.post('/faxes/:id/retry', buildOperatorOptions(schemas.retryFax), async (request, reply) => {
    await retryFax(dependencies, { applicationId: request.params.id, operatorId: request.user.id });
    return reply.code(204).send();
  });
}
