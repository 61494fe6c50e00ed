import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Card, FilterChips, IconCircle } from '@/components';
import { useSelectedCard } from '@/hooks/useCards';
import { CardHero } from '../cards/CardHero';

const CARD_GAP = 10;
// The screen's left margin, the gap, and the visible edge of the next card.
const RESERVED_WIDTH = 20 + CARD_GAP + 54;

/** The family cards, side by side. The card in view is the selected one, and chips name them all. */
export function CardStrip({ cards }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollViewRef = useRef(null);
  const { card: selectedCard, selectCard } = useSelectedCard();
  const cardWidth = useWindowDimensions().width - RESERVED_WIDTH;
  const cardInterval = cardWidth + CARD_GAP;
  const selectedOffset = cards.findIndex(({ id }) => id === selectedCard?.id) * cardInterval;

  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: selectedOffset, animated: false });
  }, [selectedOffset]);

  function selectCardInView({ nativeEvent }) {
    const card = cards[Math.round(nativeEvent.contentOffset.x / cardInterval)];
    if (card) selectCard(card.id);
  }

  function openCard(cardId) {
    selectCard(cardId);
    navigation.navigate('CardDetail', { cardId });
  }

  return (
    <>
      {cards.length > 1 && (
        <FilterChips
          label={t('cards.select')}
          options={cards.map(({ id, name }) => ({ value: id, label: name }))}
          value={selectedCard?.id}
          onChange={selectCard}
        />
      )}
      <View className="-mx-5">
        <ScrollView
          ref={scrollViewRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          snapToInterval={cardInterval}
          decelerationRate="fast"
          onContentSizeChange={() =>
            scrollViewRef.current.scrollTo({ x: selectedOffset, animated: false })
          }
          onMomentumScrollEnd={selectCardInView}
          contentContainerStyle={{ gap: CARD_GAP, paddingHorizontal: 20 }}
        >
          {cards.map((card) => (
            <CardHero
              key={card.id}
              card={card}
              style={{ width: cardWidth }}
              onOpen={() => openCard(card.id)}
            />
          ))}
          <Card
            spacing="none"
            className="w-14 items-center justify-center"
            label={t('cards.add')}
            onPress={() => navigation.navigate('CardEditor')}
          >
            <IconCircle icon="add" size={40} />
          </Card>
        </ScrollView>
      </View>
    </>
  );
}
