import { findAccount } from './repository.js';
import * as schemas from './schemas.js';
import { deleteAccount, updateAccount } from './service.js';

export default async function registerAccountRoutes(app) {
  const { dependencies } = app;

  app.get('/account', { schema: schemas.getAccount }, async (request) =>
    findAccount(dependencies.database, request.user.id),
  );

  app.patch('/account', { schema: schemas.updateAccount }, async (request) =>
    updateAccount(dependencies, request.user, request.body),
  );

  app.delete('/account', { schema: schemas.deleteAccount }, async (request, reply) => {
    await deleteAccount(dependencies, request.user.id);
    return reply.code(204).send();
  });
}
