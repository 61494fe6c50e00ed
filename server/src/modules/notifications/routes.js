import { createdAtPagination } from '../../database/pagination.js';
import { NotFoundError } from '../../errors.js';
import * as repository from './repository.js';
import * as schemas from './schemas.js';

export default async function registerNotificationRoutes(app) {
  const { database, clock } = app.dependencies;

  app.get('/notifications', { schema: schemas.listNotifications }, async (request) => {
    const userId = request.user.id;
    const after = createdAtPagination.decodeCursor(request.query.cursor);
    const rows = await repository.listNotifications(database, { userId, after });
    const unreadCount = rows[0]?.unreadCount ?? 0;
    return { ...createdAtPagination.buildPage(rows), unreadCount };
  });

  app.put(
    '/notifications/read',
    { schema: schemas.markAllNotificationsRead },
    async (request, reply) => {
      await repository.markAllNotificationsRead(database, {
        userId: request.user.id,
        readAt: clock.now(),
      });
      return reply.code(204).send();
    },
  );

  app.put(
    '/notifications/:id/read',
    { schema: schemas.markNotificationRead },
    async (request, reply) => {
      const isFound = await repository.markNotificationRead(database, {
        userId: request.user.id,
        notificationId: request.params.id,
        readAt: clock.now(),
      });
      if (!isFound) throw new NotFoundError('Notification');
      return reply.code(204).send();
    },
  );
}
