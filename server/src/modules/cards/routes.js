import { listCards } from './repository.js';
import * as schemas from './schemas.js';
import { deleteCard, getCard, saveCard } from './service.js';

const config = { roles: ['family'] };

function getCardKey(request) {
  return { cardId: request.params.id, ownerId: request.user.id };
}

export default async function registerCardRoutes(app) {
  const { dependencies } = app;
  const { database } = dependencies;

  app.get('/cards', { schema: schemas.listCards, config }, async (request) => ({
    items: await listCards(database, request.user.id),
    nextCursor: null,
  }));

  app.get('/cards/:id', { schema: schemas.getCard, config }, async (request) =>
    getCard(database, getCardKey(request)),
  );

  app.put('/cards/:id', { schema: schemas.saveCard, config }, async (request) =>
    saveCard(dependencies, { ...getCardKey(request), fields: request.body }),
  );

  app.delete('/cards/:id', { schema: schemas.deleteCard, config }, async (request, reply) => {
    await deleteCard(dependencies, getCardKey(request));
    return reply.code(204).send();
  });
}
