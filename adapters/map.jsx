import { getMetersPerDegree } from '@naranhi/domain';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import NativeMapView, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { colors } from '@/constants/theme';

function toCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

function buildRegion(center, extentMeters) {
  const scale = getMetersPerDegree(center);
  return {
    ...toCoordinate(center),
    latitudeDelta: (2 * extentMeters) / scale.lat,
    longitudeDelta: (2 * extentMeters) / scale.lng,
  };
}

/**
 * Fills its parent, and shows at least `extentMeters` around `center`. `pins` are
 * `{ id, lat, lng, label, isHighlighted }`. `origin` gets its own pin and a circle of `radiusMeters`.
 */
function MapView({
  label,
  center,
  extentMeters,
  origin,
  radiusMeters,
  pins = [],
  isInteractive = false,
  onPressPin,
  onPressPoint,
}) {
  function handlePress({ nativeEvent: { action, coordinate } }) {
    // Android reports a press on a marker to the map as well.
    if (action === 'marker-press') return;
    onPressPoint?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <NativeMapView
      accessibilityLabel={label}
      style={{ flex: 1 }}
      provider={PROVIDER_GOOGLE}
      userInterfaceStyle="light"
      region={buildRegion(center, extentMeters)}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={handlePress}
      onPoiClick={handlePress}
    >
      {origin && radiusMeters > 0 && (
        <Circle
          center={toCoordinate(origin)}
          radius={radiusMeters}
          strokeColor={colors.purple[600]}
          fillColor={`${colors.purple[600]}14`}
        />
      )}
      {origin && <Marker coordinate={toCoordinate(origin)} pinColor={colors.blue[700]} />}
      {pins.map((pin) => (
        <Marker
          key={`${pin.id}:${pin.isHighlighted}`}
          accessibilityLabel={pin.label}
          coordinate={toCoordinate(pin)}
          pinColor={pin.isHighlighted ? colors.purple[600] : colors.teal[700]}
          zIndex={pin.isHighlighted ? 2 : 1}
          onPress={() => onPressPin?.(pin)}
        />
      ))}
    </NativeMapView>
  );
}

export function createMap() {
  // Mounting a Google map in a build that has no API key crashes the app.
  const isAvailable = Boolean(Constants.expoConfig.extra.hasGoogleMapsKey?.[Platform.OS]);
  return { isAvailable, MapView };
}
