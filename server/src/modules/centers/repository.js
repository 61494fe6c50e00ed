import { PAGE_SIZE } from '../../database/pagination.js';
import { buildNearestQuery, buildShortestNameQuery } from './searchQuery.js';

const SUMMARY_COLUMNS = `id, name, types, address, region_code, neighborhood, lat, lng,
  is_location_exact, open_slots, rating, is_partner`;

/** Returns null if `centerId` is unknown or hidden. */
export function findCenter(database, centerId) {
  return database.queryRow(
    `SELECT ${SUMMARY_COLUMNS}, institution_code, phone, capacity, hours, introduction, highlights,
       designated_on, services, evaluations
     FROM centers WHERE id = $1 AND NOT is_hidden`,
    [centerId],
  );
}

function listPageRows(database, buildQuery, { filters, after }) {
  const centerCount = PAGE_SIZE + 1;
  const { sql, values } = buildQuery(filters, { columns: SUMMARY_COLUMNS, centerCount, after });
  return database.queryRows(`${sql} ORDER BY sort_key, id LIMIT ${centerCount}`, values);
}

export function listNearestCenters(database, { filters, after }) {
  return listPageRows(database, buildNearestQuery, { filters, after });
}

export function listCentersByName(database, { filters, after }) {
  return listPageRows(database, buildShortestNameQuery, { filters, after });
}

/** Groups the nearest `centerCount` centers by point. The count of each point is complete. */
export function listNearestPoints(database, filters, centerCount) {
  const columns = 'lat, lng, region_code, neighborhood, is_partner';
  const { sql, values } = buildNearestQuery(filters, { columns, centerCount });
  return database.queryRows(
    `SELECT lat, lng, sort_key, min(region_code) AS region_code,
       mode() WITHIN GROUP (ORDER BY neighborhood) AS neighborhood,
       count(*) AS center_count, bool_or(is_partner) AS has_partner
     FROM (${sql}) AS centers
     GROUP BY sort_key, lat, lng ORDER BY sort_key`,
    values,
  );
}
