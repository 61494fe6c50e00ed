import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, Heading } from '@/components';
import { useVoiceResults } from '@/hooks/useVoiceResults';
import { VoiceResultRow } from './results/VoiceResultRow';

export function CardVoiceResult({ card }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: results = [] } = useVoiceResults();
  const latestResult = results.find(({ cardId }) => cardId === card.id);
  if (!latestResult) return null;

  return (
    <Card spacing="compact">
      <Heading title={t('voice.title')} description={t('voice.notice')} />
      <VoiceResultRow result={latestResult} />
      <Button
        variant="secondary"
        label={t('voice.history.open')}
        onPress={() => navigation.navigate('VoiceHistory', { cardId: card.id })}
      />
    </Card>
  );
}
