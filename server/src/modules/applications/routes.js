import { allowRoles } from '../../routeOptions.js';
import { saveDraft } from './saveDraft.js';
import * as schemas from './schemas.js';
import { deleteDraft, getApplication, listApplications } from './service.js';

export function getApplicationKey(request) {
  return { applicationId: request.params.id, ownerId: request.user.id };
}

export default async function registerApplicationRoutes(app) {
  const { dependencies } = app;

  app.get('/applications', allowRoles(['family'], schemas.listApplications), async (request) => ({
    items: await listApplications(dependencies, request.user.id),
    nextCursor: null,
  }));

  app.get('/applications/:id', allowRoles(['family'], schemas.getApplication), async (request) =>
    getApplication(dependencies, getApplicationKey(request)),
  );

  app.put('/applications/:id', allowRoles(['family'], schemas.saveApplication), async (request) =>
    saveDraft(dependencies, { ...getApplicationKey(request), fields: request.body }),
  );

  app.delete(
    '/applications/:id',
    allowRoles(['family'], schemas.deleteApplication),
    async (request, reply) => {
      await deleteDraft(dependencies, getApplicationKey(request));
      return reply.code(204).send();
    },
  );
}
