import { CENTER_STAFF_ROLES, PRICED_SERVICE_TYPES } from '@naranhi/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Card, DetailRow, Heading, IconCircle } from '@/components';
import { SERVICE_APPEARANCES } from '@/constants/serviceAppearances';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { describeService } from '../format';

/** One service with its capacity, its staff and a link to the cost calculator. */
export function CenterService({
  service: { type, capacity, hasDementiaUnit, staffCounts },
  cardId,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStacked = useIsStackedLayout();
  const serviceName = t(`serviceTypes.${type}`);
  const counts = [
    { label: t('centers.detail.serviceCapacity'), count: capacity },
    ...CENTER_STAFF_ROLES.map((role) => ({
      label: t(`centers.staffRoles.${role}`),
      count: staffCounts?.[role],
    })),
  ].filter(({ count }) => count > 0);

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {!isStacked && <IconCircle {...SERVICE_APPEARANCES[type]} size={48} />}
        <View className="flex-1">
          <Heading title={serviceName} description={describeService(type)} />
        </View>
      </View>
      {hasDementiaUnit && (
        <Badge tone="teal" icon="heart" label={t('centers.detail.dementiaUnit')} />
      )}
      {counts.length > 0 && (
        <View className="gap-2 rounded-2xl bg-purple-50 p-4">
          {counts.map(({ label, count }) => (
            <DetailRow
              key={label}
              label={label}
              value={t('centers.detail.personCount', { count })}
            />
          ))}
        </View>
      )}
      {PRICED_SERVICE_TYPES.includes(type) && (
        <Button
          variant="secondary"
          icon="calculator"
          label={t('centers.detail.calculateCost')}
          accessibilityLabel={t('centers.detail.calculateServiceCost', { serviceName })}
          onPress={() => navigation.navigate('CostCalculator', { cardId, serviceType: type })}
        />
      )}
    </Card>
  );
}
