import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createMap } from '@/adapters/map';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: View, Marker: View, Circle: View, PROVIDER_GOOGLE: 'google' };
});

const PIN = { id: 'pin-1', lat: 60.1, lng: 127.1, label: 'Pin' };
const COORDINATE = { latitude: 35, longitude: 128 };

async function renderMap(props) {
  const { MapView } = createMap();
  await render(
    <MapView
      label="Map"
      center={{ lat: 60, lng: 127 }}
      extentMeters={111_195}
      pins={[PIN]}
      {...props}
    />,
  );
  return screen.getByLabelText('Map');
}

test.each([true, false])('isAvailable follows the Maps key of this platform (%s)', (hasKey) => {
  Constants.expoConfig.extra.hasGoogleMapsKey = {
    ios: !hasKey,
    android: !hasKey,
    [Platform.OS]: hasKey,
  };

  expect(createMap().isAvailable).toBe(hasKey);
});

test('converts extentMeters to the degrees of a region', async () => {
  const map = await renderMap();

  expect(map.props.region).toEqual({
    latitude: 60,
    longitude: 127,
    latitudeDelta: 2,
    longitudeDelta: expect.closeTo(4),
  });
});

test('passes the pressed pin to onPressPin', async () => {
  const onPressPin = jest.fn();
  await renderMap({ onPressPin });

  await fireEvent.press(screen.getByLabelText('Pin'));

  expect(onPressPin).toHaveBeenCalledWith(PIN);
});

test('passes a pressed coordinate to onPressPoint', async () => {
  const onPressPoint = jest.fn();
  const map = await renderMap({ onPressPoint });

  await fireEvent.press(map, { nativeEvent: { coordinate: COORDINATE } });

  expect(onPressPoint).toHaveBeenCalledWith({ lat: 35, lng: 128 });
});

test('ignores the map press that accompanies a marker press', async () => {
  const onPressPoint = jest.fn();
  const map = await renderMap({ onPressPoint });

  await fireEvent.press(map, { nativeEvent: { action: 'marker-press', coordinate: COORDINATE } });

  expect(onPressPoint).not.toHaveBeenCalled();
});
