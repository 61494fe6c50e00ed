import { NotFoundError } from '../../errors.js';
import { listNeighborhoodChoices, searchAddresses } from './lookup.js';
import { districts, findDistrict } from './regions.js';
import * as schemas from './schemas.js';

const MAX_CANDIDATE_COUNT = 50;

export default async function registerAddressRoutes(app) {
  app.get('/addresses', { schema: schemas.searchAddresses }, async (request) => ({
    items: searchAddresses(request.query.query).slice(0, MAX_CANDIDATE_COUNT),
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
      return { items: listNeighborhoodChoices(request.query.query, district), nextCursor: null };
    },
  );
}
