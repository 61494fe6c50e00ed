import * as Location from 'expo-location';
import { LocationError } from './locationError';

const MAX_POSITION_AGE_MS = 5 * 60_000;
const TIMEOUT_MS = 15_000;

/** expo-location has no timeout, and indoors a position may never arrive. */
function requestPosition() {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`No position within ${TIMEOUT_MS} ms`)),
      TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

export function createLocation() {
  return {
    /** Asks for permission if needed. Resolves to `{ lat, lng }`, or rejects with a LocationError. */
    async getCurrentPoint() {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (!granted) throw new LocationError('location_denied');
      try {
        const { coords } =
          (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
          (await requestPosition());
        return { lat: coords.latitude, lng: coords.longitude };
      } catch (cause) {
        throw new LocationError('location_unavailable', { cause });
      }
    },
  };
}
