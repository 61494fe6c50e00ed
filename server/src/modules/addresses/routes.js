import { NotFoundError } from '../../errors.js';
import { districts, findDistrict } from './regions.js';
import * as schemas from './schemas.js';
import { listNeighborhoodChoices, searchAddresses } from './service.js';

export default async function registerAddressRoutes(app) {
  const { database } = app.dependencies;

  app.get('/addresses', { schema: schemas.searchAddresses }, async (request) => ({
    items: await searchAddresses(database, request.query.query),
    nextCursor: null,
  }));

  app.get('/districts', { schema: schemas.listDistricts }, async () => ({
    items: districts.map(({ regionCode, province, name }) => ({
      regionCode,
      province,
      district: name,
    })),
    nextCursor: null,
  }));

  app.get(
    '/districts/:regionCode/neighborhoods',
    { schema: schemas.listNeighborhoods },
    async (request) => {
      const district = findDistrict(request.params.regionCode);
      if (!district) throw new NotFoundError('District');
      const items = await listNeighborhoodChoices(database, request.query.query, district);
      return { items, nextCursor: null };
    },
  );
}
