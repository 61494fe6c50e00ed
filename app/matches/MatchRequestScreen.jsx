import { useTranslation } from 'react-i18next';
import { Screen } from '@/components';
import { useCards, useSelectedCard } from '@/hooks/useCards';
import { useCenter } from '@/hooks/useCenter';
import { NoCardState } from '../cards/NoCardState';
import { RecordScreen } from '../shared';
import { MatchRequestForm } from './MatchRequestForm';

export function MatchRequestScreen({ route }) {
  const { centerId, cardId } = route.params;
  const { t } = useTranslation();
  const centerQuery = useCenter(centerId);
  const cardsQuery = useCards();
  const { card: selectedCard } = useSelectedCard();
  const title = t('matches.requestTitle');

  const pendingQuery = [centerQuery, cardsQuery].find(({ data }) => !data);
  if (pendingQuery) return <RecordScreen title={title} query={pendingQuery} />;

  if (cardsQuery.data.length === 0) {
    return (
      <Screen title={title}>
        <NoCardState
          title={t('matches.noCardTitle')}
          description={t('matches.noCardDescription')}
        />
      </Screen>
    );
  }
  return (
    <MatchRequestForm
      center={centerQuery.data}
      cards={cardsQuery.data}
      initialCardId={cardId ?? selectedCard.id}
    />
  );
}
