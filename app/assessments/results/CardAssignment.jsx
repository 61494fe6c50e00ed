import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardSwitcher, Heading } from '@/components';
import { useCards } from '@/hooks/useCards';
import { useTestResultWrites } from '@/hooks/useTestResults';

/** Assigns a result that has no card. It stays until the screen closes, to correct a wrong tap. */
export function CardAssignment({ result }) {
  const { t } = useTranslation();
  const { data: cards = [] } = useCards();
  const { assignCard } = useTestResultWrites();
  const [wasUnassigned] = useState(!result.cardId);
  if (!wasUnassigned || cards.length === 0) return null;

  return (
    <View className="gap-3 py-2">
      <Heading
        title={t('testResult.assignment.title')}
        description={t(`testResult.assignment.${result.cardId ? 'done' : 'description'}`)}
      />
      <CardSwitcher cardId={result.cardId} onChange={(cardId) => assignCard(result, cardId)} />
    </View>
  );
}
