import { View } from 'react-native';
import { Card, Text } from '@/components';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { formatServiceTypes } from '@/locales/format';
import { CenterBadges } from '../CenterBadges';
import { formatDistance } from '../format';

export function CenterListItem({ center, onPress }) {
  const isStacked = useIsStackedLayout();
  return (
    <Card spacing="compact" onPress={onPress}>
      <View className={isStacked ? '' : 'flex-row items-baseline gap-3'}>
        <Text variant="heading" className={isStacked ? '' : 'flex-1'}>
          {center.name}
        </Text>
        {center.distanceMeters !== undefined && (
          <Text isBold color="purple">
            {formatDistance(center)}
          </Text>
        )}
      </View>
      <View>
        <Text variant="secondary">{formatServiceTypes(center.types)}</Text>
        <Text variant="secondary" color="gray">
          {center.area}
        </Text>
      </View>
      <CenterBadges center={center} />
    </Card>
  );
}
