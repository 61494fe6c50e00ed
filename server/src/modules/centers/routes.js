import { ROLES } from '@naranhi/domain';
import * as schemas from './schemas.js';
import { getCenter, listCenterPoints, searchCenters } from './service.js';

const config = { roles: ROLES };

export default async function registerCenterRoutes(app) {
  const { database } = app.dependencies;

  app.get('/centers', { schema: schemas.searchCenters, config }, async (request) =>
    searchCenters(database, request.query),
  );

  app.get('/center-points', { schema: schemas.listCenterPoints, config }, async (request) =>
    listCenterPoints(database, request.query),
  );

  app.get('/centers/:id', { schema: schemas.getCenter, config }, async (request) =>
    getCenter(database, request.params.id),
  );
}
