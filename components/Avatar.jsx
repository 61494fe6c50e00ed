import { View } from 'react-native';
import { useTextScale } from '@/hooks/useTextScale';
import { Text } from './Text';

/** Relatives share a surname, so a Korean name shows the first syllable of its given name. */
function getInitial(name) {
  return /^[가-힣]{2,4}$/.test(name) ? name[Math.max(1, name.length - 2)] : [...name][0];
}

export function Avatar({ name, isOnPrimary = false }) {
  const size = 32 + 20 * useTextScale();
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${isOnPrimary ? 'bg-white' : 'bg-purple-100'}`}
      style={{ width: size, height: size }}
    >
      <Text variant="heading" color="purple">
        {getInitial(name)}
      </Text>
    </View>
  );
}
