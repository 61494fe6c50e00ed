import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components';

export function CenterBadges({ center: { isPartner, rating, openSlots } }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {isPartner && <Badge label={t('centers.partner')} />}
      {rating ? (
        <Badge tone="blue" label={t('centers.rating', { rating })} />
      ) : (
        <Badge tone="gray" label={t('centers.notRated')} />
      )}
      {openSlots > 0 && (
        <Badge tone="green" label={t('centers.openSlotCount', { count: openSlots })} />
      )}
      {openSlots === 0 && <Badge tone="amber" label={t('centers.noOpenSlots')} />}
    </View>
  );
}
