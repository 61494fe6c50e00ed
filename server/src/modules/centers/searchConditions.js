import { CENTER_RATINGS } from '@naranhi/domain';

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
 * Returns the SQL `conditions` of `filters` and their `values`. `bindValue` appends a value and
 * returns its placeholder. `chord` is the distance expression, if `filters` has a point.
 */
export function buildSearchConditions(filters) {
  const { lat, lng, radiusKm, type, minRating, name, regionCode } = filters;
  const values = [];
  const bindValue = (value) => `$${values.push(value)}`;

  const conditions = ['NOT is_hidden'];
  if (filters.partnerOnly) conditions.push('is_partner');
  if (filters.openSlotsOnly) conditions.push('open_slots > 0');
  if (type) conditions.push(`types @> ${bindValue([type])}`);
  if (regionCode) conditions.push(`region_code = ${bindValue(regionCode)}`);
  if (minRating) {
    const ratings = CENTER_RATINGS.slice(0, CENTER_RATINGS.indexOf(minRating) + 1);
    conditions.push(`rating = ANY(${bindValue(ratings)})`);
  }
  for (const word of name?.match(/\S+/g) ?? []) {
    const foldedWord = `fold_name(${bindValue(word)})`;
    conditions.push(
      `name_ngrams @> list_ngrams(${foldedWord})`,
      `strpos(folded_name, ${foldedWord}) <> 0`,
    );
  }
  if (lat === undefined) return { conditions, values, bindValue };

  const origin = `build_position(${bindValue(lat)}, ${bindValue(lng)})`;
  const chord = `position <-> ${origin}`;
  if (radiusKm !== undefined) {
    const radius = bindValue(convertDistanceToChord(radiusKm * 1000));
    conditions.push(`position <@ cube_enlarge(${origin}, ${radius}, 3)`, `${chord} <= ${radius}`);
  }
  return { conditions, values, bindValue, chord };
}
