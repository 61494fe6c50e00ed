import { View } from 'react-native';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { Text } from './Text';

/** The value goes below the label when both do not fit, and with large text unless `isInline`. */
export function DetailRow({ label, value, color = 'default', isInline = false }) {
  const isStacked = useIsStackedLayout() && !isInline;
  return (
    <View
      accessible
      className={isStacked ? '' : 'flex-row flex-wrap items-center justify-between gap-x-4'}
    >
      <Text variant="secondary" color={color === 'white' ? 'white' : 'gray'}>
        {label}
      </Text>
      <Text isBold color={color}>
        {value}
      </Text>
    </View>
  );
}
