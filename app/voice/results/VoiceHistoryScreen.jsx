import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, FilterChips, Heading, ListScreen, Notice } from '@/components';
import { useCards } from '@/hooks/useCards';
import { useVoiceResults } from '@/hooks/useVoiceResults';
import { HistoryChart } from './HistoryChart';
import { VoiceResultRow } from './VoiceResultRow';

function renderResult(result) {
  return (
    <Card spacing="rows">
      <VoiceResultRow result={result} />
    </Card>
  );
}

export function VoiceHistoryScreen({ navigation, route }) {
  const cardId = route.params?.cardId ?? null;
  const { t } = useTranslation();
  const { data: cards = [] } = useCards();
  const resultsQuery = useVoiceResults((results) =>
    results.filter((result) => result.cardId === cardId),
  );
  const personOptions = [
    ...cards.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: t('voice.myself') },
  ];

  const header = (
    <>
      {cards.length > 0 && (
        <FilterChips
          label={t('voice.history.person')}
          options={personOptions}
          value={cardId}
          onChange={(newCardId) => navigation.setParams({ cardId: newCardId })}
        />
      )}
      {resultsQuery.data?.length > 0 && (
        <Card>
          <Heading
            title={t('voice.history.chartTitle')}
            description={t('voice.history.chartDescription')}
          />
          <HistoryChart results={resultsQuery.data} />
          <Notice message={t('voice.notice')} />
        </Card>
      )}
    </>
  );

  return (
    <ListScreen
      title={t('voice.history.title')}
      query={resultsQuery}
      header={header}
      renderItem={renderResult}
      emptyState={
        <EmptyState
          title={t('voice.history.emptyTitle')}
          description={t('voice.history.emptyDescription')}
        />
      }
      footer={
        <Button
          icon="mic"
          label={t('voice.history.start')}
          onPress={() => navigation.navigate('VoiceCheck', { cardId })}
        />
      }
    />
  );
}
