import { Pressable, View } from 'react-native';

/** Find it by its label. `fireEvent(map, 'pressPoint', point)` calls `onPressPoint`. */
function MapView({ label, pins = [], onPressPin, ...props }) {
  return (
    <View aria-label={label} {...props}>
      {pins.map((pin) => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={pin.label}
          onPress={() => onPressPin?.(pin)}
        />
      ))}
    </View>
  );
}

export function createMockMap() {
  return { isAvailable: true, MapView };
}
