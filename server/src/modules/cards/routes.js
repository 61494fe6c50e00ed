import { allowRoles } from '../../routeOptions.js';
import { listCards } from './repository.js';
import * as schemas from './schemas.js';
import { deleteCard, getCard, saveCard } from './service.js';

function getCardKey(request) {
  return { cardId: request.params.id, ownerId: request.user.id };
}

export default async function registerCardRoutes(app) {
  const { dependencies } = app;
  const { database } = dependencies;

  app.get('/cards', allowRoles(['family'], schemas.listCards), async (request) => ({
    items: await listCards(database, request.user.id),
    nextCursor: null,
  }));

  app.get('/cards/:id', allowRoles(['family'], schemas.getCard), async (request) =>
    getCard(database, getCardKey(request)),
  );

  app.put('/cards/:id', allowRoles(['family'], schemas.saveCard), async (request) =>
    saveCard(dependencies, { ...getCardKey(request), fields: request.body }),
  );

  app.delete('/cards/:id', allowRoles(['family'], schemas.deleteCard), async (request, reply) => {
    await deleteCard(dependencies, getCardKey(request));
    return reply.code(204).send();
  });
}
