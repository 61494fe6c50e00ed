import { ValidationError } from '../../errors.js';
import { searchAddresses } from './lookup.js';
import { estimateDistanceMeters, findDistrict } from './regions.js';

const MAX_POINT_OFFSET_METERS = 5000;

function findNearest(points, origin) {
  return points.reduce((nearest, point) =>
    estimateDistanceMeters(point, origin) < estimateDistanceMeters(nearest, origin)
      ? point
      : nearest,
  );
}

/**
 * Returns `{ regionCode, neighborhood, lat, lng }` for the text `address`, or throws a 400 for
 * `fieldName`. The client's `regionCode` only selects among the readings of the text, and its `lat`
 * and `lng` are kept only if they are near the neighborhood.
 */
export async function locateAddress(dependencies, location, fieldName = 'address') {
  const readings = searchAddresses(location.address);
  if (readings.length === 0) throw new ValidationError({ [fieldName]: 'address_not_found' });

  const { regionCode } = location;
  const candidates = readings.filter((reading) => reading.regionCode === regionCode);
  if (candidates.length === 0) throw new ValidationError({ [fieldName]: 'address_not_selected' });

  const clientPoint = {
    lat: location.lat ?? candidates[0].lat,
    lng: location.lng ?? candidates[0].lng,
  };
  const neighborhoods = findDistrict(regionCode).neighborhoods.filter(({ name }) =>
    candidates.some(({ neighborhood }) => neighborhood === null || neighborhood === name),
  );
  const neighborhood = findNearest(neighborhoods, clientPoint);
  const isPlausible = estimateDistanceMeters(neighborhood, clientPoint) <= MAX_POINT_OFFSET_METERS;
  const { lat, lng } = isPlausible ? clientPoint : neighborhood;
  return { regionCode, neighborhood: neighborhood.name, lat, lng };
}
