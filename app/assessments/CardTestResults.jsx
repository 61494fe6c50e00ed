import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Heading } from '@/components';
import { useTestResults } from '@/hooks/useTestResults';
import { PastResultRow } from './results/PastResultRow';

/** The card's latest detailed result and latest quick result. */
export function CardTestResults({ card }) {
  const { t } = useTranslation();
  const { data: results = [] } = useTestResults();
  const latestResults = ['detailed', 'quick']
    .map((kind) => results.find((result) => result.cardId === card.id && result.kind === kind))
    .filter(Boolean);
  if (latestResults.length === 0) return null;

  return (
    <Card spacing="compact">
      <Heading title={t('tests.latestResults')} description={t('tests.estimatesOnly')} />
      <View className="-mb-2">
        {latestResults.map((result) => (
          <PastResultRow key={result.id} result={result} showsName={false} />
        ))}
      </View>
    </Card>
  );
}
