import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { DetailedTestIntro } from './DetailedTestIntro';
import { DetailedQuestionCard } from './questions/DetailedQuestionCard';
import { listDetailedQuestions } from './questions/detailedQuestions';
import { QuestionFlow } from './questions/QuestionFlow';
import { useTestSession } from './useTestSession';

export function DetailedTestScreen({ navigation }) {
  const { t } = useTranslation();
  const { cardId, ...flowProps } = useTestSession('detailed');
  const [isStarted, setIsStarted] = useState(Object.keys(flowProps.answers).length > 0);
  const isCompact = useIsStackedLayout();
  const questions = useMemo(() => listDetailedQuestions(t, { isCompact }), [isCompact, t]);

  if (!isStarted) return <DetailedTestIntro cardId={cardId} onStart={() => setIsStarted(true)} />;
  return (
    <QuestionFlow
      title={t('tests.detailed.title')}
      questions={questions}
      renderQuestion={(question) => <DetailedQuestionCard question={question} />}
      {...flowProps}
    >
      <Button
        variant="text"
        icon="bookmark-outline"
        label={t('detailedTest.finishLater')}
        onPress={navigation.pop}
      />
    </QuestionFlow>
  );
}
