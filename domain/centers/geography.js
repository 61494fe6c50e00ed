const METERS_PER_DEGREE = 111_195;

/** Returns the length of one degree of latitude and of longitude at `point`. */
export function getMetersPerDegree(point) {
  return { lat: METERS_PER_DEGREE, lng: METERS_PER_DEGREE * Math.cos((point.lat * Math.PI) / 180) };
}

/** Equirectangular approximation, which is adequate within one district. */
export function estimateDistanceMeters(origin, destination) {
  const scale = getMetersPerDegree(origin);
  return Math.hypot(
    (origin.lat - destination.lat) * scale.lat,
    (origin.lng - destination.lng) * scale.lng,
  );
}
