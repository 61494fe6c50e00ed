import { allowRoles } from '../../routeOptions.js';
import { getApplicationKey } from '../applications/routes.js';
import { markFiledElsewhere, unmarkFiledElsewhere } from './filedElsewhere.js';
import { listFaxes, retryFax } from './operatorService.js';
import * as schemas from './schemas.js';
import { getDelivery, retryDelivery, returnToDraft, sendApplication } from './service.js';

export default async function registerDeliveryRoutes(app) {
  const { dependencies } = app;

  app.get(
    '/applications/:id/delivery',
    allowRoles(['family'], schemas.getDelivery),
    async (request) => getDelivery(dependencies, getApplicationKey(request)),
  );

  app.post(
    '/applications/:id/send',
    allowRoles(['family'], schemas.sendApplication),
    async (request) =>
      sendApplication(dependencies, getApplicationKey(request), request.body.packetId),
  );

  app.post(
    '/applications/:id/retry',
    allowRoles(['family'], schemas.retryDelivery),
    async (request) => retryDelivery(dependencies, getApplicationKey(request)),
  );

  app.post(
    '/applications/:id/return-to-draft',
    allowRoles(['family'], schemas.returnToDraft),
    async (request) => returnToDraft(dependencies, getApplicationKey(request)),
  );

  app.put(
    '/applications/:id/filed-elsewhere',
    allowRoles(['family'], schemas.markFiledElsewhere),
    async (request) => markFiledElsewhere(dependencies, getApplicationKey(request), request.body),
  );

  app.delete(
    '/applications/:id/filed-elsewhere',
    allowRoles(['family'], schemas.unmarkFiledElsewhere),
    async (request) => unmarkFiledElsewhere(dependencies, getApplicationKey(request)),
  );

  app.get('/faxes', allowRoles(['operator'], schemas.listFaxes), async (request) =>
    listFaxes(dependencies, request.query),
  );

  app.post(
    '/faxes/:id/retry',
    allowRoles(['operator'], schemas.retryFax),
    async (request, reply) => {
      await retryFax(dependencies, {
        applicationId: request.params.id,
        operatorId: request.user.id,
      });
      return reply.code(204).send();
    },
  );
}
