import { listTestResults } from './repository.js';
import * as schemas from './schemas.js';
import { deleteTestResult, saveTestResult } from './service.js';

const config = { roles: ['family'] };

function getResultKey(request) {
  return { resultId: request.params.id, ownerId: request.user.id };
}

export default async function registerTestResultRoutes(app) {
  const { dependencies } = app;
  const { database } = dependencies;

  app.get('/test-results', { schema: schemas.listTestResults, config }, async (request) => ({
    items: await listTestResults(database, request.user.id),
    nextCursor: null,
  }));

  app.put('/test-results/:id', { schema: schemas.saveTestResult, config }, async (request) =>
    saveTestResult(dependencies, { ...getResultKey(request), submission: request.body }),
  );

  app.delete(
    '/test-results/:id',
    { schema: schemas.deleteTestResult, config },
    async (request, reply) => {
      await deleteTestResult(database, getResultKey(request));
      return reply.code(204).send();
    },
  );
}
