import { estimateDistanceMeters, formatAddress, MAX_ADDRESS_LENGTH } from '@naranhi/domain';
import { ValidationError } from '../../errors.js';
import { matchAddress } from './lookup.js';
import { calculateCentroid } from './regions.js';

// 중앙로, the most common road name, is in 92 districts.
const MAX_CANDIDATE_COUNT = 120;
const MAX_POINT_OFFSET_METERS = 5000;

function findNearest(points, origin) {
  return points.reduce((nearest, point) =>
    estimateDistanceMeters(point, origin) < estimateDistanceMeters(nearest, origin)
      ? point
      : nearest,
  );
}

/** Throws a 400 if the official names make the address longer than a card accepts. */
function buildCandidate({ district, neighborhoods, streetLine }) {
  const parts = {
    province: district.province,
    district: district.name,
    neighborhood: neighborhoods.length === 1 ? neighborhoods[0].name : null,
    streetLine,
  };
  const address = formatAddress(parts);
  if (address.length > MAX_ADDRESS_LENGTH) throw new ValidationError({ query: 'too_long' });
  return {
    ...parts,
    address,
    regionCode: district.regionCode,
    ...calculateCentroid(neighborhoods),
  };
}

/** Returns the candidates for `query`. `neighborhood` is null if the user has to select it. */
export async function searchAddresses(database, query) {
  const matches = await matchAddress(database, query);
  const candidates = matches.slice(0, MAX_CANDIDATE_COUNT).map(buildCandidate);
  return [...new Map(candidates.map((candidate) => [candidate.address, candidate])).values()];
}

/** Returns `query` completed with each neighborhood of `district` that it can be in. */
export async function listNeighborhoodChoices(database, query, district) {
  const matches = await matchAddress(database, query);
  const { neighborhoods = district.neighborhoods, streetLine = '' } =
    matches.find((match) => match.district === district) ?? {};
  return neighborhoods
    .toSorted((first, second) => first.name.localeCompare(second.name, 'ko'))
    .map((neighborhood) => buildCandidate({ district, neighborhoods: [neighborhood], streetLine }));
}

/**
 * Returns `{ regionCode, neighborhood, lat, lng }` for the text `address`, or throws a 400 for
 * `fieldName`. The client's `regionCode` only selects among the matches of the text, and its `lat`
 * and `lng` are kept only if they are near the neighborhood.
 */
export async function locateAddress({ database }, location, fieldName = 'address') {
  const matches = await matchAddress(database, location.address);
  if (matches.length === 0) throw new ValidationError({ [fieldName]: 'address_not_found' });

  const { regionCode } = location;
  const neighborhoods = matches
    .filter(({ district }) => district.regionCode === regionCode)
    .flatMap((match) => match.neighborhoods);
  if (neighborhoods.length === 0)
    throw new ValidationError({ [fieldName]: 'address_not_selected' });

  const centroid = calculateCentroid(neighborhoods);
  const clientPoint = { lat: location.lat ?? centroid.lat, lng: location.lng ?? centroid.lng };
  const neighborhood = findNearest(neighborhoods, clientPoint);
  const isPlausible = estimateDistanceMeters(neighborhood, clientPoint) <= MAX_POINT_OFFSET_METERS;
  const { lat, lng } = isPlausible ? clientPoint : neighborhood;
  return { regionCode, neighborhood: neighborhood.name, lat, lng };
}
