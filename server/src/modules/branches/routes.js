import { allowRoles } from '../../routeOptions.js';
import * as schemas from './schemas.js';
import { confirmBranchRoute, getBranchRoute, listBranchRoutes } from './service.js';

export default async function registerBranchRoutes(app) {
  const { dependencies } = app;
  const { database } = dependencies;

  app.get('/branch-routes', allowRoles(['operator'], schemas.listBranchRoutes), async () => ({
    items: await listBranchRoutes(database),
    nextCursor: null,
  }));

  app.get(
    '/branch-routes/:regionCode',
    allowRoles(['family'], schemas.getBranchRoute),
    async (request) => getBranchRoute(database, request.params.regionCode),
  );

  app.put(
    '/branch-routes/:regionCode',
    allowRoles(['operator'], schemas.confirmBranchRoute),
    async (request) =>
      confirmBranchRoute(dependencies, {
        regionCode: request.params.regionCode,
        operatorId: request.user.id,
        fields: request.body,
      }),
  );
}
