import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, ChoiceList, Heading, Notice, QueryPlaceholder, Text } from '@/components';
import { useCards } from '@/hooks/useCards';
import { useToday } from '@/hooks/useToday';
import { useVoiceResults } from '@/hooks/useVoiceResults';
import { formatCardSummary } from '@/locales/format';
import { StepScreen } from '../StepScreen';
import { VoiceIllustration } from '../VoiceIllustration';
import { UnfinishedVoiceChecks } from './UnfinishedVoiceChecks';

function PersonChoices({ cardId, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const cardsQuery = useCards();
  if (!cardsQuery.data) return <QueryPlaceholder query={cardsQuery} skeletonCardCount={1} />;

  const cardOptions = cardsQuery.data.map((card) => ({
    value: card.id,
    label: card.name,
    description: formatCardSummary(card, today),
  }));
  return (
    <ChoiceList
      accessibilityLabel={t('voice.person.question')}
      options={[...cardOptions, { value: null, label: t('voice.myself') }]}
      value={cardId}
      onChange={onChange}
    />
  );
}

export function PersonStep({ cardId, onChange, onOpenDraft, onNext }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: results = [] } = useVoiceResults();
  const heading = t('voice.person.heading');
  const description = t('voice.person.description');
  const question = t('voice.person.question');

  return (
    <StepScreen
      spokenText={[heading, description, t('voice.notice'), question].join('\n')}
      footer={<Button label={t('common.next')} onPress={onNext} />}
    >
      <UnfinishedVoiceChecks onOpen={onOpenDraft} />
      <Card isHero spacing="compact">
        <VoiceIllustration variant="speaking" height={112} />
        <Text variant="question" color="white" role="heading" className="mt-1 text-center">
          {heading}
        </Text>
        <Text variant="secondary" color="white" className="text-center">
          {description}
        </Text>
      </Card>
      <View className="mt-2">
        <Heading title={question} />
      </View>
      <PersonChoices cardId={cardId} onChange={onChange} />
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
