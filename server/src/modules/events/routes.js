import { SELECTABLE_ROLES } from '@naranhi/domain';
import { newestFirstPagination } from '../../database/pagination.js';
import { listEntries, listEvents } from './repository.js';
import * as schemas from './schemas.js';
import { getEvent, joinEvent, saveEvent } from './service.js';

const operatorConfig = { roles: ['operator'] };
const { buildPage, decodeCursor } = newestFirstPagination;

export default async function registerEventRoutes(app) {
  const { dependencies } = app;
  const { database, clock } = dependencies;

  app.get('/events', { schema: schemas.listEvents }, async ({ query, user }) => {
    const after = decodeCursor(query.cursor);
    return buildPage(
      await listEvents(database, { user, now: clock.now(), phase: query.phase, after }),
    );
  });

  app.get('/events/:id', { schema: schemas.getEvent }, async ({ params, user }) =>
    getEvent(dependencies, { eventId: params.id, user }),
  );

  app.put(
    '/events/:id',
    { schema: schemas.saveEvent, config: operatorConfig },
    async ({ params, user, body }) =>
      saveEvent(dependencies, { eventId: params.id, user, fields: body }),
  );

  app.put(
    '/events/:id/entry',
    { schema: schemas.joinEvent, config: { roles: SELECTABLE_ROLES } },
    async ({ params, user }) => joinEvent(dependencies, { eventId: params.id, user }),
  );

  app.get(
    '/events/:id/entries',
    { schema: schemas.listEntries, config: operatorConfig },
    async ({ params, query }) =>
      buildPage(
        await listEntries(database, { eventId: params.id, after: decodeCursor(query.cursor) }),
      ),
  );
}
