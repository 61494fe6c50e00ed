import * as schemas from './schemas.js';
import { confirmBranchRoute, getBranchRoute, listBranchRoutes } from './service.js';

export default async function registerBranchRoutes(app) {
  const { dependencies } = app;
  const { database } = dependencies;

  app.get(
    '/branch-routes',
    { schema: schemas.listBranchRoutes, config: { roles: ['operator'] } },
    async () => ({ items: await listBranchRoutes(database), nextCursor: null }),
  );

  app.get(
    '/branch-routes/:regionCode',
    { schema: schemas.getBranchRoute, config: { roles: ['family'] } },
    async (request) => getBranchRoute(database, request.params.regionCode),
  );

  app.put(
    '/branch-routes/:regionCode',
    { schema: schemas.confirmBranchRoute, config: { roles: ['operator'] } },
    async (request) =>
      confirmBranchRoute(dependencies, {
        regionCode: request.params.regionCode,
        operatorId: request.user.id,
        fields: request.body,
      }),
  );
}
