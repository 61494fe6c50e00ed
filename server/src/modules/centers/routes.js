import { ROLES } from '@naranhi/domain';
import { allowRoles } from '../../routeOptions.js';
import * as schemas from './schemas.js';
import { getCenter, listCenterPoints, searchCenters } from './service.js';

export default async function registerCenterRoutes(app) {
  const { database } = app.dependencies;

  app.get('/centers', allowRoles(ROLES, schemas.searchCenters), async (request) =>
    searchCenters(database, request.query),
  );

  app.get('/center-points', allowRoles(ROLES, schemas.listCenterPoints), async (request) =>
    listCenterPoints(database, request.query),
  );

  app.get('/centers/:id', allowRoles(ROLES, schemas.getCenter), async (request) =>
    getCenter(database, request.params.id),
  );
}
