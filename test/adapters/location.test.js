import * as Location from 'expo-location';
import { createLocation } from '@/adapters/location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const { getCurrentPoint } = createLocation();

beforeEach(() => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 35, longitude: 127 } });
});

afterEach(() => jest.useRealTimers());

test('resolves to the current position', async () => {
  expect(await getCurrentPoint()).toEqual({ lat: 35, lng: 127 });
});

test('prefers a recent known position', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 36, longitude: 128 },
  });

  expect(await getCurrentPoint()).toEqual({ lat: 36, lng: 128 });
});

test('rejects with location_denied without the permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(getCurrentPoint()).rejects.toMatchObject({ code: 'location_denied' });
});

test('rejects with location_unavailable when location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  await expect(getCurrentPoint()).rejects.toMatchObject({ code: 'location_unavailable' });
});

test('rejects with location_unavailable after 15 s without a position', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const errorPromise = getCurrentPoint().catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await errorPromise).toMatchObject({ code: 'location_unavailable' });
});
