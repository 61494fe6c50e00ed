import { allowRoles } from '../../routeOptions.js';
import { listTestResults } from './repository.js';
import * as schemas from './schemas.js';
import { deleteTestResult, saveTestResult } from './service.js';

function getResultKey(request) {
  return { resultId: request.params.id, ownerId: request.user.id };
}

export default async function registerTestResultRoutes(app) {
  const { dependencies } = app;
  const { database } = dependencies;

  app.get('/test-results', allowRoles(['family'], schemas.listTestResults), async (request) => ({
    items: await listTestResults(database, request.user.id),
    nextCursor: null,
  }));

  app.put('/test-results/:id', allowRoles(['family'], schemas.saveTestResult), async (request) =>
    saveTestResult(dependencies, { ...getResultKey(request), submission: request.body }),
  );

  app.delete(
    '/test-results/:id',
    allowRoles(['family'], schemas.deleteTestResult),
    async (request, reply) => {
      await deleteTestResult(database, getResultKey(request));
      return reply.code(204).send();
    },
  );
}
