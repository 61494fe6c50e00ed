import { SELECTABLE_ROLES } from '@naranhi/domain';
import { createdAtPagination } from '../../database/pagination.js';
import { allowRoles } from '../../routeOptions.js';
import { listEntries, listEvents } from './repository.js';
import * as schemas from './schemas.js';
import { getEvent, joinEvent, saveEvent } from './service.js';

const { buildPage, decodeCursor } = createdAtPagination;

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
    allowRoles(['operator'], schemas.saveEvent),
    async ({ params, user, body }) =>
      saveEvent(dependencies, { eventId: params.id, user, fields: body }),
  );

  app.put(
    '/events/:id/entry',
    allowRoles(SELECTABLE_ROLES, schemas.joinEvent),
    async ({ params, user }) => joinEvent(dependencies, { eventId: params.id, user }),
  );

  app.get(
    '/events/:id/entries',
    allowRoles(['operator'], schemas.listEventEntries),
    async ({ params, query }) =>
      buildPage(
        await listEntries(database, { eventId: params.id, after: decodeCursor(query.cursor) }),
      ),
  );
}
