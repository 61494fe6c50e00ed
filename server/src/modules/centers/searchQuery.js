// The diameter of the sphere in the SQL function build_position.
const EARTH_DIAMETER_METERS = 2 * 6_371_009;

/** The index measures the straight line through the sphere, which sorts like the surface distance. */
export function convertChordToDistance(chordMeters) {
  const ratio = Math.min(chordMeters / EARTH_DIAMETER_METERS, 1);
  return Math.round(EARTH_DIAMETER_METERS * Math.asin(ratio));
}

function convertDistanceToChord(distanceMeters) {
  return EARTH_DIAMETER_METERS * Math.sin(distanceMeters / EARTH_DIAMETER_METERS);
}

/**
 * Returns the SQL of the filters other than the radius, and their `values`. `searchQuery` is a
 * tsquery for `search_vector`, or null. `bindValue` appends a value and returns its placeholder.
 */
function buildFilters({ partnerOnly, openSlotsOnly, type, minRating, name, regionCode }) {
  const values = [];
  const bindValue = (value) => `$${values.push(value)}`;

  const words = (name?.match(/\S+/g) ?? []).map((word) => `fold_name(${bindValue(word)})`);
  const terms = [
    type,
    minRating && `min:${minRating}`,
    regionCode && `region:${regionCode}`,
    partnerOnly && 'is:partner',
    openSlotsOnly && 'is:open',
  ].filter(Boolean);
  const termArrays = words.map((word) => `list_bigrams(${word})`);
  if (terms.length > 0) termArrays.push(`${bindValue(terms)}::text[]`);

  return {
    searchQuery: termArrays.length > 0 ? `build_search_query(${termArrays.join(' || ')})` : null,
    // A name can have all of a word's bigrams without containing the word.
    conditions: [
      'NOT is_hidden',
      ...words.map((word) => `strpos(folded_name, (SELECT ${word})) <> 0`),
    ],
    values,
    bindValue,
  };
}

/**
 * Selects `columns` and `chord_meters` of the nearest `centerCount` matches after `cursor`.
 *
 * The index orders by distance alone, and many centers share a point, so WITH TIES completes the
 * last point. The radius applies afterwards, or the planner would sort every center inside it.
 */
export function buildNearestQuery(filters, { columns, centerCount, cursor }) {
  const { lat, lng, radiusKm } = filters;
  const { searchQuery, conditions, values, bindValue } = buildFilters(filters);
  const chord = `position <-> (SELECT build_position(${bindValue(lat)}, ${bindValue(lng)}))`;
  const maxChord = radiusKm === undefined ? Infinity : convertDistanceToChord(radiusKm * 1000);
  // The subquery hides the terms from the planner, which would take them as independent,
  // underestimate the matches of a common word, and sort them all instead of scanning by distance.
  if (searchQuery) conditions.push(`search_vector @@ (SELECT ${searchQuery})`);
  if (cursor?.id) {
    conditions.push(`(${chord}, id) > (${bindValue(cursor.chordMeters)}, ${bindValue(cursor.id)})`);
  }

  const sql = `
    SELECT * FROM (
      SELECT ${columns}, ${chord} AS chord_meters FROM centers WHERE ${conditions.join(' AND ')}
      ORDER BY chord_meters FETCH FIRST ${centerCount} ROWS WITH TIES
    ) AS nearest
    WHERE chord_meters <= ${bindValue(maxChord)}`;
  return { sql, values };
}

/** Selects `columns` and `name_length` of every match of `filters.name` after `cursor`. */
export function buildNameQuery(filters, { columns, cursor }) {
  const { searchQuery, conditions, values, bindValue } = buildFilters(filters);
  conditions.push(`search_vector @@ ${searchQuery}`);
  if (cursor.id) {
    conditions.push(
      `(length(name), id) > (${bindValue(cursor.nameLength)}, ${bindValue(cursor.id)})`,
    );
  }

  const sql = `
    SELECT ${columns}, length(name) AS name_length FROM centers WHERE ${conditions.join(' AND ')}`;
  return { sql, values };
}
