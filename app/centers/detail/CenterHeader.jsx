import { View } from 'react-native';
import { Card, Heading, IconCircle, Text } from '@/components';
import { SERVICE_APPEARANCES } from '@/constants/serviceAppearances';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { formatServiceTypes } from '@/locales/format';
import { CenterBadges } from '../CenterBadges';

export function CenterHeader({ center }) {
  const isStacked = useIsStackedLayout();
  return (
    <Card spacing="compact">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Heading variant="question" title={center.name} description={center.area} />
        </View>
        {!isStacked && <IconCircle {...SERVICE_APPEARANCES[center.types[0]]} size={60} />}
      </View>
      <Text variant="secondary">{formatServiceTypes(center.types)}</Text>
      <CenterBadges center={center} />
    </Card>
  );
}
