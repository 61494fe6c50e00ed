import { canDementiaRaiseGrade, getSeoulDate } from '@naranhi/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Notice, QueryState, ReadAloudButton, Screen } from '@/components';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTestResult, useTestResultWrites } from '@/hooks/useTestResults';
import { formatDate } from '@/locales/format';
import { RejectedWrites } from '../../sync/RejectedWrites';
import { AreaScores } from './AreaScores';
import { CardAssignment } from './CardAssignment';
import { DeleteResultButton } from './DeleteResultButton';
import { EstimateCard } from './EstimateCard';
import { describeEstimate, formatEstimate, formatTotal } from './estimateText';
import { ReportedActivities } from './ReportedActivities';
import { ResultLinks } from './ResultLinks';

function buildSpokenText(t, result) {
  return [
    t('testResult.caption'),
    formatEstimate(t, result),
    formatTotal(t, result),
    describeEstimate(t, result),
    t('testResult.notice'),
  ].join('\n');
}

function ResultActions({ result: { kind, cardId } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { cardId: cardId ?? undefined };

  return (
    <>
      {kind === 'quick' && (
        <Button
          label={t('testResult.takeDetailedTest')}
          onPress={() => navigation.replace('DetailedTest', params)}
        />
      )}
      <Button
        variant={kind === 'quick' ? 'secondary' : 'primary'}
        label={t('tests.apply')}
        onPress={() => navigation.navigate('ApplicationStart', params)}
      />
    </>
  );
}

function ResultContent({ result }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { deleteResult } = useTestResultWrites();
  const date = formatDate(getSeoulDate(result.createdAt));

  return (
    <>
      {result.syncStatus === 'rejected' && <RejectedWrites />}
      <EstimateCard result={result} />
      <Notice message={t('testResult.notice')} />
      {!isOnline && result.syncStatus === 'pending' && (
        <Notice icon="phone-portrait-outline" message={t('sync.pending')} />
      )}
      {result.requiresDementiaDiagnosis && (
        <Notice tone="amber" message={t('testResult.diagnosisRequired')} />
      )}
      {canDementiaRaiseGrade(result) && (
        <Notice tone="blue" message={t('testResult.mayBeRaised')} />
      )}
      <CardAssignment result={result} />
      {result.kind === 'quick' ? (
        <ReportedActivities answers={result.answers} />
      ) : (
        <>
          <AreaScores areaScores={result.areaScores} />
          <ResultLinks result={result} />
        </>
      )}
      <Notice icon="calendar-outline" message={t(`testResult.sources.${result.kind}`, { date })} />
      <DeleteResultButton onDelete={() => deleteResult(result.id)} />
    </>
  );
}

export function TestResultScreen({ route }) {
  const { t } = useTranslation();
  const resultQuery = useTestResult(route.params.resultId);
  const result = resultQuery.data;

  return (
    <Screen
      title={t('testResult.title')}
      headerAction={result && <ReadAloudButton text={buildSpokenText(t, result)} />}
      footer={result && <ResultActions result={result} />}
    >
      <QueryState query={resultQuery}>{() => <ResultContent result={result} />}</QueryState>
    </Screen>
  );
}
