const ROAD_COLUMNS = 'compact_name, region_code, name, neighborhood_names';
const MAX_FRAGMENT_MATCH_COUNT = 30;

export async function findRoadsByNames(database, compactNames) {
  if (compactNames.length === 0) return [];
  return database.queryRows(
    `SELECT ${ROAD_COLUMNS} FROM roads WHERE compact_name = ANY($1) ORDER BY region_code`,
    [compactNames],
  );
}

export async function findRoadsByFragment(database, { fragment, regionCodes }) {
  const { rows } = await database.query(
    `SELECT ${ROAD_COLUMNS} FROM roads WHERE starts_with(compact_name, $1) AND region_code = ANY($2)
     ORDER BY compact_name, region_code LIMIT ${MAX_FRAGMENT_MATCH_COUNT}`,
    [fragment, regionCodes],
  );
  return rows;
}
