import { ApiError } from '../../errors.js';
import { defineEnum, defineObject } from '../../schemas.js';

export default async function registerHealthRoutes(app) {
  const schema = {
    operationId: 'getHealth',
    response: { 200: defineObject({ status: defineEnum(['ok']) }) },
  };

  app.get('/health', { schema, config: { isPublic: true } }, async () => {
    try {
      await app.dependencies.database.execute('SELECT 1');
    } catch {
      throw new ApiError(503, 'service_unavailable', 'The database is unreachable');
    }
    return { status: 'ok' };
  });
}
