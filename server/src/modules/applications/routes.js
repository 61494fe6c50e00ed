import { saveDraft } from './saveDraft.js';
import * as schemas from './schemas.js';
import { deleteDraft, getApplication, listApplications } from './service.js';

const config = { roles: ['family'] };

export function getApplicationKey(request) {
  return { applicationId: request.params.id, ownerId: request.user.id };
}

export default async function registerApplicationRoutes(app) {
  const { dependencies } = app;

  app.get('/applications', { schema: schemas.listApplications, config }, async (request) => ({
    items: await listApplications(dependencies, request.user.id),
    nextCursor: null,
  }));

  app.get('/applications/:id', { schema: schemas.getApplication, config }, async (request) =>
    getApplication(dependencies, getApplicationKey(request)),
  );

  app.put('/applications/:id', { schema: schemas.saveApplication, config }, async (request) =>
    saveDraft(dependencies, { ...getApplicationKey(request), fields: request.body }),
  );

  app.delete(
    '/applications/:id',
    { schema: schemas.deleteApplication, config },
    async (request, reply) => {
      await deleteDraft(dependencies, getApplicationKey(request));
      return reply.code(204).send();
    },
  );
}
