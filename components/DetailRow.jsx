import { View } from 'react-native';
import { Text } from './Text';

/** A label and its value. The value wraps below the label when both do not fit. */
export function DetailRow({ label, value, color = 'default' }) {
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-4">
      <Text variant="secondary" color={color === 'white' ? 'white' : 'gray'}>
        {label}
      </Text>
      <Text isBold color={color}>
        {value}
      </Text>
    </View>
  );
}
