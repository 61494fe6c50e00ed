import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components';

export function RouteBadges({ branchRoute: { isConfirmed, waitingCount, faxNumber, source } }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1">
      {isConfirmed ? (
        <Badge tone="green" icon="checkmark" label={t('branchNumbers.filters.confirmed')} />
      ) : (
        <Badge tone="amber" label={t('branchNumbers.filters.unconfirmed')} />
      )}
      {faxNumber !== source.faxNumber && <Badge tone="blue" label={t('branchNumbers.corrected')} />}
      {waitingCount > 0 && (
        <Badge tone="rose" label={t('branchNumbers.waiting', { waitingCount })} />
      )}
    </View>
  );
}
