import { collectFieldErrors } from '@naranhi/domain';
import { definePagination } from '../../database/pagination.js';
import { assertValid, NotFoundError } from '../../errors.js';
import { uuidSchema } from '../../schemas.js';
import { formatArea } from '../addresses/regions.js';
import * as repository from './repository.js';
import { convertChordToDistance } from './searchQuery.js';

const MAX_MAP_CENTER_COUNT = 200;
const MAX_MAP_POINT_COUNT = 30;

const pagination = definePagination({ sortKey: { type: 'number' }, id: uuidSchema });

function addArea(row) {
  return { ...row, area: formatArea(row) };
}

function addAreaAndDistance(row) {
  return { ...addArea(row), distanceMeters: convertChordToDistance(row.sortKey) };
}

export async function getCenter(database, centerId) {
  const center = await repository.findCenter(database, centerId);
  if (!center) throw new NotFoundError('Center');
  return addArea(center);
}

export async function searchCenters(database, { cursor, ...filters }) {
  const { lat, lng, radiusKm, name } = filters;
  const after = pagination.decodeCursor(cursor);
  if (name && [lat, lng, radiusKm].every((value) => value === undefined)) {
    const rows = await repository.listCentersByName(database, { filters, after });
    return pagination.buildPage(rows.map(addArea));
  }

  assertValid(
    collectFieldErrors({
      lat: lat === undefined && 'required',
      lng: lng === undefined && 'required',
    }),
  );
  const rows = await repository.listNearestCenters(database, { filters, after });
  return pagination.buildPage(rows.map(addAreaAndDistance));
}

export async function listCenterPoints(database, filters) {
  const points = await repository.listNearestPoints(database, filters, MAX_MAP_CENTER_COUNT);
  const centerCount = points.reduce((sum, point) => sum + point.centerCount, 0);
  return {
    items: points.slice(0, MAX_MAP_POINT_COUNT).map(addAreaAndDistance),
    nextCursor: null,
    isComplete: centerCount < MAX_MAP_CENTER_COUNT && points.length <= MAX_MAP_POINT_COUNT,
  };
}
