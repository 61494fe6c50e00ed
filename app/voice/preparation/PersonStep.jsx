import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, ChoiceList, Heading, Notice, QueryPlaceholder, Text } from '@/components';
import { useCards } from '@/hooks/useCards';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { useToday } from '@/hooks/useToday';
import { useVoiceResults } from '@/hooks/useVoiceResults';
import { formatCardSummary } from '@/locales/format';
import { StepScreen } from '../StepScreen';
import { TopicRows } from '../TopicRows';
import { VoiceIllustration } from '../VoiceIllustration';
import { UnfinishedVoiceChecks } from './UnfinishedVoiceChecks';

const OVERVIEW_TOPICS = [
  { messageKey: 'voice.overview.room', icon: 'ear', tone: 'blue' },
  { messageKey: 'voice.overview.reading', icon: 'book', tone: 'amber' },
  { messageKey: 'voice.overview.picture', icon: 'image', tone: 'green' },
];

/** "Myself" is the user without a card. A user who has a card of their own appears only once. */
function listPersonOptions(t, { cards, cardId, today }) {
  const cardOptions = cards.map((card) => ({
    value: card.id,
    label: card.name,
    description: formatCardSummary(card, today),
  }));
  const hasOwnCard = cards.some(({ relation }) => relation === 'self');
  if (hasOwnCard && cardId !== null) return cardOptions;
  return [...cardOptions, { value: null, label: t('voice.myself') }];
}

export function PersonStep({ cardId, onChange, onOpenDraft, onNext }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isStacked = useIsStackedLayout();
  const cardsQuery = useCards();
  const { data: results = [] } = useVoiceResults();
  const options = listPersonOptions(t, { cards: cardsQuery.data ?? [], cardId, today });
  const heading = t('voice.person.heading');
  const description = t('voice.person.description');
  const question = options.length > 1 ? t('voice.person.question') : '';
  const hasIllustration = !isStacked || !question;

  return (
    <StepScreen
      spokenText={[heading, description, t('voice.notice'), question].join('\n')}
      footer={<Button label={t('common.next')} onPress={onNext} />}
    >
      <UnfinishedVoiceChecks onOpen={onOpenDraft} />
      <Card isHero spacing="compact">
        {hasIllustration && <VoiceIllustration variant="speaking" height={112} />}
        <Text variant="question" color="white" role="heading" className="mt-1 text-center">
          {heading}
        </Text>
        <Text variant="secondary" color="white" className="text-center">
          {description}
        </Text>
      </Card>
      {!cardsQuery.data && <QueryPlaceholder query={cardsQuery} skeletonCardCount={1} />}
      {question ? (
        <View className="mt-2 gap-3">
          <Heading title={question} />
          <ChoiceList
            accessibilityLabel={question}
            options={options}
            value={cardId}
            onChange={onChange}
          />
        </View>
      ) : (
        <TopicRows topics={OVERVIEW_TOPICS} />
      )}
      <Notice message={t('voice.notice')} />
      {results.some((result) => result.cardId === cardId) && (
        <Button
          variant="text"
          icon="analytics"
          label={t('voice.history.open')}
          onPress={() => navigation.navigate('VoiceHistory', { cardId })}
        />
      )}
    </StepScreen>
  );
}
