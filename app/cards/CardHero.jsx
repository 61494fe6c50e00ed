import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, Card, Icon, Text, Touchable } from '@/components';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { useToday } from '@/hooks/useToday';
import { formatCardSummary } from '@/locales/format';
import { useSuggestions } from './useSuggestions';

/** A family card with its most urgent suggestion. `onOpen` makes the name a button. */
export function CardHero({ card, style, onOpen }) {
  const { t } = useTranslation();
  const today = useToday();
  const isStacked = useIsStackedLayout();
  const [suggestion] = useSuggestions(card);
  const Identity = onOpen ? Touchable : View;
  const pressProps = onOpen && { label: t('cards.open', { name: card.name }), onPress: onOpen };

  return (
    <Card isHero style={style}>
      <Identity className="flex-row items-center gap-3" {...pressProps}>
        {!isStacked && <Avatar name={card.name} isOnPrimary />}
        <View className="flex-1">
          <Text variant="question" color="white">
            {card.name}
          </Text>
          <Text variant="secondary" color="white">
            {formatCardSummary(card, today)}
          </Text>
        </View>
        {onOpen && <Icon name="chevron-forward" color="white" />}
      </Identity>
      <View className="grow">
        <Text variant="heading" color="white">
          {suggestion.title}
        </Text>
        <Text variant="secondary" color="white">
          {suggestion.description}
        </Text>
      </View>
      <Button variant="inverse" label={suggestion.actionLabel} onPress={suggestion.onPress} />
    </Card>
  );
}
