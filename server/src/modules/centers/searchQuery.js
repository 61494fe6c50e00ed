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
 * Returns the condition on `search_vector`, or null if there is no term. Its subquery hides the
 * terms from the planner, which would take them as independent and underestimate the matches.
 */
function buildTermCondition({ type, minRating, regionCode }, words, bindValue) {
  const terms = [
    type,
    minRating && `min:${minRating}`,
    regionCode && `region:${regionCode}`,
  ].filter(Boolean);
  const termArrays = words.map((word) => `list_bigrams(${word})`);
  if (terms.length > 0) termArrays.push(`${bindValue(terms)}::text[]`);
  if (termArrays.length === 0) return null;
  return `search_vector @@ (SELECT build_search_query(${termArrays.join(' || ')}))`;
}

/** `bindValue` adds a value to the statement and returns its placeholder. */
function buildConditions(filters, bindValue) {
  const { partnerOnly, openSlotsOnly, name } = filters;
  const words = (name?.match(/\S+/g) ?? []).map((word) => `fold_name(${bindValue(word)})`);
  const termCondition = buildTermCondition(filters, words, bindValue);
  const hasPartialIndex = partnerOnly || openSlotsOnly;

  return [
    'NOT is_hidden',
    partnerOnly && 'is_partner',
    openSlotsOnly && 'open_slots > 0',
    // IS TRUE makes the terms a plain filter, so that the much smaller partial index is scanned.
    termCondition && (hasPartialIndex ? `(${termCondition}) IS TRUE` : termCondition),
    // A name can have all bigrams of a word without containing the word.
    ...words.map((word) => `strpos(folded_name, (SELECT ${word})) <> 0`),
  ].filter(Boolean);
}

/**
 * Selects `columns` and `sort_key` of the first `centerCount` matches after the row `after`.
 * An index orders by `sortKey` alone, and many centers share one, so WITH TIES completes the last.
 * The planner takes a count in a subquery as a tenth of the matches, so it always scans in order.
 */
function buildOrderedQuery(filters, { columns, centerCount, sortKey, after, bindValue }) {
  const conditions = buildConditions(filters, bindValue);
  if (after.id) {
    conditions.push(`(${sortKey}, id) > (${bindValue(after.sortKey)}, ${bindValue(after.id)})`);
  }
  return `
    SELECT ${columns}, ${sortKey} AS sort_key FROM centers WHERE ${conditions.join(' AND ')}
    ORDER BY sort_key FETCH FIRST (SELECT ${centerCount}) ROWS WITH TIES`;
}

function createBindings() {
  const values = [];
  return { values, bindValue: (value) => `$${values.push(value)}` };
}

/**
 * `sort_key` is the chord to `filters.lat` and `filters.lng`, in meters. The radius applies last,
 * or the planner would sort every center inside it.
 */
export function buildNearestQuery(filters, { columns, centerCount, after = {} }) {
  const { lat, lng, radiusKm } = filters;
  const { values, bindValue } = createBindings();
  const sortKey = `position <-> (SELECT build_position(${bindValue(lat)}, ${bindValue(lng)}))`;
  const nearestSql = buildOrderedQuery(filters, {
    columns,
    centerCount,
    sortKey,
    after,
    bindValue,
  });
  const maxChord = radiusKm === undefined ? Infinity : convertDistanceToChord(radiusKm * 1000);
  const sql = `SELECT * FROM (${nearestSql}) AS nearest WHERE sort_key <= ${bindValue(maxChord)}`;
  return { sql, values };
}

/** `sort_key` is the length of the name. The shortest match is the closest one. */
export function buildShortestNameQuery(filters, { columns, centerCount, after }) {
  const { values, bindValue } = createBindings();
  const sortKey = 'cube(length(name)) <-> cube(0)';
  const matchSql = buildOrderedQuery(filters, { columns, centerCount, sortKey, after, bindValue });
  return { sql: `SELECT * FROM (${matchSql}) AS matches`, values };
}
