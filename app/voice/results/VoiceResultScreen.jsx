import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, QueryState, ReadAloudButton, RowGroup, Screen } from '@/components';
import { updateCachedVoiceResults, useVoiceResults } from '@/hooks/useVoiceResults';
import { deleteVoiceResult } from '@/services/voiceService';
import { DeleteResultButton } from '../../assessments/results/DeleteResultButton';
import { HelplineButton } from '../HelplineButton';
import { HelpOptions } from '../HelpOptions';
import { BandCard, getBandExplanation } from './BandCard';
import { Cautions } from './Cautions';
import { MeasurementsCard } from './MeasurementsCard';
import { MethodRow } from './MethodRow';
import { TimelineCard } from './TimelineCard';

function formatSpokenResult(t, result) {
  const band = t(`voice.bands.${result.estimate}`);
  return [
    `${t('voice.result.signal')}: ${band}.`,
    getBandExplanation(t, result),
    t('voice.notice'),
  ].join(' ');
}

async function deleteResult(resultId) {
  await deleteVoiceResult(resultId);
  updateCachedVoiceResults((results) => results.filter(({ id }) => id !== resultId));
}

function ResultActions({ estimate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLow = estimate === 'low';
  return (
    <>
      <HelplineButton variant={isLow ? 'text' : 'primary'} />
      <Button
        variant={isLow ? 'primary' : 'text'}
        label={t('voice.result.finish')}
        onPress={navigation.goBack}
      />
    </>
  );
}

export function VoiceResultScreen({ navigation, route }) {
  const { resultId } = route.params;
  const { t } = useTranslation();
  const resultQuery = useVoiceResults(
    (results) => results.find(({ id }) => id === resultId) ?? null,
  );
  const { data: loadedResult } = resultQuery;

  return (
    <Screen
      title={t('voice.result.title')}
      headerAction={loadedResult && <ReadAloudButton text={formatSpokenResult(t, loadedResult)} />}
      footer={loadedResult && <ResultActions estimate={loadedResult.estimate} />}
    >
      <QueryState query={resultQuery}>
        {(result) => (
          <>
            <BandCard result={result} />
            <Cautions speechFactors={result.speechFactors} />
            <MeasurementsCard measurements={result.measurements} language={result.language} />
            <TimelineCard timeline={result.timeline} />
            <HelpOptions />
            <RowGroup>
              <MethodRow />
              <ListRow
                icon="analytics"
                title={t('voice.result.compare')}
                onPress={() =>
                  navigation.navigate('VoiceHistory', { cardId: result.cardId }, { pop: true })
                }
              />
            </RowGroup>
            <DeleteResultButton onDelete={() => deleteResult(resultId)} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
