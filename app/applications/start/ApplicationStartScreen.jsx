import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, Screen } from '@/components';
import { useCards, useSelectedCard } from '@/hooks/useCards';
import { TypeSelection } from './TypeSelection';

export function ApplicationStartScreen({ navigation, route }) {
  const { t } = useTranslation();
  const cardsQuery = useCards();
  const { card: selectedCard } = useSelectedCard();
  const [cardId, setCardId] = useState(route.params?.cardId);
  const card = cardsQuery.data?.find(({ id }) => id === cardId) ?? selectedCard;

  if (card) {
    return (
      <TypeSelection
        key={card.id}
        card={card}
        isChangeSuggested={route.params?.type === 'change' && route.params.cardId === card.id}
        onChangeCard={setCardId}
      />
    );
  }
  return (
    <Screen title={t('applications.start.title')}>
      <QueryState query={cardsQuery}>
        {() => (
          <EmptyState
            illustration="family"
            title={t('applications.start.noCardTitle')}
            description={t('applications.start.noCardDescription')}
            action={{
              icon: 'add',
              label: t('cards.add'),
              onPress: () => navigation.navigate('CardEditor'),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
