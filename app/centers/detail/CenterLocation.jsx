import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Heading, Notice, Text } from '@/components';
import { useAdapters } from '@/contexts/AdaptersContext';

export function CenterLocation({
  center: { id, name, address, lat, lng, isLocationExact, isPartner },
}) {
  const { t } = useTranslation();
  const { isAvailable, MapView } = useAdapters().map;
  return (
    <Card spacing="compact">
      <Heading title={t('centers.detail.location')} />
      <Text selectable>{address}</Text>
      {isAvailable && (
        <View className="pointer-events-none my-1 h-40 overflow-hidden rounded-2xl bg-gray-100">
          <MapView
            label={t('centers.map.label')}
            center={{ lat, lng }}
            extentMeters={isLocationExact ? 300 : 1500}
            pins={[{ id, lat, lng, label: name, isHighlighted: isPartner }]}
          />
        </View>
      )}
      {!isLocationExact && <Notice message={t('centers.detail.approximateLocation')} />}
    </Card>
  );
}
