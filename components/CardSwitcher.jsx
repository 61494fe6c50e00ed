import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCards } from '@/hooks/useCards';
import { useToday } from '@/hooks/useToday';
import { formatCardSummary } from '@/locales/format';
import { Button } from './Button';
import { Chip } from './Chip';
import { ChoiceList } from './form/ChoiceList';
import { Sheet } from './Sheet';

/** A chip that names the card `cardId`, and opens a sheet to select another or add one. */
export function CardSwitcher({ cardId, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { data: cards = [] } = useCards();
  const [isOpen, setIsOpen] = useState(false);
  const selectedCard = cards.find(({ id }) => id === cardId);
  const options = cards.map((card) => ({
    value: card.id,
    label: card.name,
    description: formatCardSummary(card, today),
  }));

  function selectCard(newCardId) {
    setIsOpen(false);
    onChange(newCardId);
  }

  function openCardEditor() {
    setIsOpen(false);
    navigation.navigate('CardEditor');
  }

  return (
    <View className="flex-row">
      <Chip
        icon="chevron-down"
        isSelected={Boolean(selectedCard)}
        label={
          selectedCard ? t('common.personName', { name: selectedCard.name }) : t('cards.select')
        }
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={t('cards.select')}
        footer={
          <Button variant="secondary" icon="add" label={t('cards.add')} onPress={openCardEditor} />
        }
        onClose={() => setIsOpen(false)}
      >
        <ChoiceList
          accessibilityLabel={t('cards.select')}
          options={options}
          value={cardId}
          onChange={selectCard}
        />
      </Sheet>
    </View>
  );
}
