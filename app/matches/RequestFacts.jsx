import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, DetailRow, Heading, Text } from '@/components';
import { formatDateTime } from '@/locales/format';
import { formatWeekdays } from '../shared';

export function RequestFacts({ match }) {
  const { t } = useTranslation();
  return (
    <Card spacing="compact">
      <Heading title={t('matches.factsTitle')} />
      <DetailRow label={t('matches.service')} value={t(`serviceTypes.${match.serviceType}`)} />
      {match.preferredDays.length > 0 && (
        <DetailRow label={t('matches.preferredDays')} value={formatWeekdays(match.preferredDays)} />
      )}
      <DetailRow label={t('matches.requestedAt')} value={formatDateTime(match.createdAt)} />
      {match.status === 'requested' && (
        <DetailRow label={t('matches.expiresAt')} value={formatDateTime(match.expiresAt)} />
      )}
      {match.note ? (
        <View className="mt-1 rounded-2xl bg-purple-50 px-4 py-3">
          <Text>{match.note}</Text>
        </View>
      ) : null}
    </Card>
  );
}
