import { PAGE_SIZE } from '../../database/pagination.js';
import { buildSearchConditions } from './searchConditions.js';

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

/**
 * The index orders by distance only, and many centers share a point. WITH TIES reads every center
 * at the last distance, so that the outer query can break the tie by id.
 */
export async function listNearestCenters(database, filters, { chordMeters, id }) {
  const { conditions, values, bindValue, chord } = buildSearchConditions(filters);
  if (id) conditions.push(`(${chord}, id) > (${bindValue(chordMeters)}, ${bindValue(id)})`);
  const { rows } = await database.query(
    `SELECT * FROM (
       SELECT ${SUMMARY_COLUMNS}, ${chord} AS chord_meters
       FROM centers WHERE ${conditions.join(' AND ')}
       ORDER BY chord_meters FETCH FIRST ${PAGE_SIZE + 1} ROWS WITH TIES
     ) AS nearest
     ORDER BY chord_meters, id LIMIT ${PAGE_SIZE + 1}`,
    values,
  );
  return rows;
}

export async function listCentersByName(database, filters, { id }) {
  const { conditions, values, bindValue } = buildSearchConditions(filters);
  if (id)
    conditions.push(
      `(name, id) > ((SELECT name FROM centers WHERE id = ${bindValue(id)}), ${bindValue(id)})`,
    );
  const { rows } = await database.query(
    `SELECT ${SUMMARY_COLUMNS} FROM centers WHERE ${conditions.join(' AND ')}
     ORDER BY name, id LIMIT ${PAGE_SIZE + 1}`,
    values,
  );
  return rows;
}

/** Groups the nearest `centerCount` centers by point. The count of each point is complete. */
export async function listNearestPoints(database, filters, centerCount) {
  const { conditions, values, bindValue, chord } = buildSearchConditions(filters);
  const { rows } = await database.query(
    `SELECT lat, lng, chord_meters, min(region_code) AS region_code,
       mode() WITHIN GROUP (ORDER BY neighborhood) AS neighborhood,
       count(*) AS center_count, bool_or(is_partner) AS has_partner
     FROM (
       SELECT lat, lng, region_code, neighborhood, is_partner, ${chord} AS chord_meters
       FROM centers WHERE ${conditions.join(' AND ')}
       ORDER BY chord_meters FETCH FIRST (${bindValue(centerCount)}) ROWS WITH TIES
     ) AS nearest
     GROUP BY chord_meters, lat, lng ORDER BY chord_meters`,
    values,
  );
  return rows;
}
