import { PAGE_SIZE } from '../../database/pagination.js';
import { buildNameQuery, buildNearestQuery } from './searchQuery.js';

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

export function listNearestCenters(database, filters, cursor) {
  const centerCount = PAGE_SIZE + 1;
  const { sql, values } = buildNearestQuery(filters, {
    columns: SUMMARY_COLUMNS,
    centerCount,
    cursor,
  });
  return database.queryRows(`${sql} ORDER BY chord_meters, id LIMIT ${centerCount}`, values);
}

/** Groups the nearest `centerCount` centers by point. The count of each point is complete. */
export function listNearestPoints(database, filters, centerCount) {
  const columns = 'lat, lng, region_code, neighborhood, is_partner';
  const { sql, values } = buildNearestQuery(filters, { columns, centerCount });
  return database.queryRows(
    `SELECT lat, lng, chord_meters, min(region_code) AS region_code,
       mode() WITHIN GROUP (ORDER BY neighborhood) AS neighborhood,
       count(*) AS center_count, bool_or(is_partner) AS has_partner
     FROM (${sql}) AS centers
     GROUP BY chord_meters, lat, lng ORDER BY chord_meters`,
    values,
  );
}

/** The shortest name is the closest match, so it is first. */
export async function listCentersByName(database, filters, cursor) {
  const { sql, values } = buildNameQuery(filters, { columns: SUMMARY_COLUMNS, cursor });
  const { rows } = await database.query(
    `${sql} ORDER BY name_length, id LIMIT ${PAGE_SIZE + 1}`,
    values,
  );
  return rows;
}
