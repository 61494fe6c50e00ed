import { useTranslation } from 'react-i18next';
import { ListRow, QueryState, ReadAloudButton, RowGroup, Screen } from '@/components';
import { useVoiceResults } from '@/hooks/useVoiceResults';
import { HelplineButton } from '../HelplineButton';
import { HelpOptions } from '../HelpOptions';
import { BandCard, getBandExplanation } from './BandCard';
import { Cautions } from './Cautions';
import { DeleteResultButton } from './DeleteResultButton';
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
      footer={
        loadedResult && (
          <HelplineButton variant={loadedResult.estimate === 'low' ? 'secondary' : 'primary'} />
        )
      }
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
            <DeleteResultButton resultId={resultId} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
