import { LocationError } from '@/adapters/locationError';

/** Reads the browser's geolocation, which a flow test can set or deny. */
export function createPreviewLocation() {
  return {
    getCurrentPoint: () =>
      new Promise((resolve, reject) => {
        navigator.geolocation.getCurrentPosition(
          ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
          (error) => {
            const isDenied = error.code === error.PERMISSION_DENIED;
            reject(new LocationError(isDenied ? 'location_denied' : 'location_unavailable'));
          },
          { timeout: 15_000 },
        );
      }),
  };
}
