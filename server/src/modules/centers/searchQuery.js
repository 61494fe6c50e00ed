// The diameter of the sphere in the SQL function build_position.
const EARTH_DIAMETER_METERS = 2 * 6_371_009;
// The longest n-gram of the SQL function list_ngrams.
const MAX_NGRAM_LENGTH = 4;

/** The index measures the straight line through the sphere, which sorts like the surface distance. */
export function convertChordToDistance(chordMeters) {
  const ratio = Math.min(chordMeters / EARTH_DIAMETER_METERS, 1);
  return Math.round(EARTH_DIAMETER_METERS * Math.asin(ratio));
}

function convertDistanceToChord(distanceMeters) {
  return EARTH_DIAMETER_METERS * Math.sin(distanceMeters / EARTH_DIAMETER_METERS);
}

/**
 * Returns the SQL `conditions` of the filters other than the radius, and their `values`.
 * `bindValue` appends a value and returns its placeholder.
 */
export function buildConditions({ partnerOnly, openSlotsOnly, type, minRating, name, regionCode }) {
  const values = [];
  const bindValue = (value) => `$${values.push(value)}`;

  const words = (name?.match(/\S+/g) ?? []).map((word) => `fold_name(${bindValue(word)})`);
  // A word contributes one n-gram. The planner would take several as independent, underestimate
  // the matches of a common word, and sort them all instead of scanning by distance.
  const terms = [
    ...words.map((word) => `left(${word}, ${MAX_NGRAM_LENGTH})`),
    type && bindValue(type),
    minRating && bindValue(`min:${minRating}`),
  ].filter(Boolean);

  const conditions = [
    'NOT is_hidden',
    partnerOnly && 'is_partner',
    openSlotsOnly && 'open_slots > 0',
    regionCode && `region_code = ${bindValue(regionCode)}`,
    terms.length > 0 && `search_terms @> ARRAY[${terms.join(', ')}]::text[]`,
    ...words.map((word) => `strpos(folded_name, ${word}) <> 0`),
  ].filter(Boolean);
  return { conditions, values, bindValue };
}

/**
 * Selects `columns` and `chord_meters` of the nearest `centerCount` matches after `cursor`.
 *
 * The index orders by distance alone, and many centers share a point, so WITH TIES completes the
 * last point. The radius applies afterwards, or the planner would sort every center inside it.
 */
export function buildNearestQuery(filters, { columns, centerCount, cursor }) {
  const { lat, lng, radiusKm } = filters;
  const { conditions, values, bindValue } = buildConditions(filters);
  const chord = `position <-> build_position(${bindValue(lat)}, ${bindValue(lng)})`;
  const maxChord = radiusKm === undefined ? Infinity : convertDistanceToChord(radiusKm * 1000);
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
