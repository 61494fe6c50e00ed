import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '@/components';
import { useCards, useSelectedCard } from '@/hooks/useCards';
import { NoCardState } from '../../cards/NoCardState';
import { TypeSelection } from './TypeSelection';

/** Follows the selected card, so a card that is added from this screen becomes the applicant. */
export function ApplicationStartScreen({ route }) {
  const { cardId, type } = route.params ?? {};
  const { t } = useTranslation();
  const cardsQuery = useCards();
  const { card, selectCard } = useSelectedCard();

  useLayoutEffect(() => {
    if (cardId) selectCard(cardId);
  }, [cardId, selectCard]);

  if (card) {
    return (
      <TypeSelection
        key={card.id}
        card={card}
        isChangeSuggested={type === 'change' && cardId === card.id}
        onChangeCard={selectCard}
      />
    );
  }
  return (
    <Screen title={t('applications.start.title')}>
      <QueryState query={cardsQuery}>
        {() => (
          <NoCardState
            title={t('applications.start.noCardTitle')}
            description={t('applications.start.noCardDescription')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
