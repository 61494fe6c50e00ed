import {
  ELIGIBILITY_OPTIONS,
  getEligibilityAgeGroup,
  listEligibilityQuestionIds,
} from '@naranhi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCard } from '@/hooks/useCards';
import { useToday } from '@/hooks/useToday';
import { QuestionCard } from '../questions/QuestionCard';
import { QuestionFlow } from '../questions/QuestionFlow';
import { DiseaseListButton } from './DiseaseListButton';
import { EligibilityResult } from './EligibilityResult';

// The illness question has no icon, because its seven options need the space.
const QUESTION_ICONS = {
  ageGroup: { icon: 'person', tone: 'purple' },
  helpDuration: { icon: 'calendar', tone: 'amber' },
  disabilitySupport: { icon: 'accessibility', tone: 'teal' },
};

function buildQuestion(t, id) {
  const key = `eligibility.questions.${id}`;
  return {
    id,
    ...QUESTION_ICONS[id],
    text: t(`${key}.text`),
    hint: t(`${key}.hint`),
    options: ELIGIBILITY_OPTIONS[id].map((value) => ({
      value,
      label: t(`${key}.options.${value}`),
      description: t(`${key}.examples.${value}`, { defaultValue: '' }),
    })),
  };
}

export function EligibilityCheckScreen({ route }) {
  const { t } = useTranslation();
  const today = useToday();
  const { data: card } = useCard(route.params?.cardId);
  const [selectedAnswers, setSelectedAnswers] = useState({});
  const [isComplete, setIsComplete] = useState(false);
  const cardAnswers = card ? { ageGroup: getEligibilityAgeGroup(card.birthDate, today) } : {};
  const answers = { ...selectedAnswers, ...cardAnswers };
  const questionIds = listEligibilityQuestionIds(answers).filter((id) => !(id in cardAnswers));

  function restartCheck() {
    setSelectedAnswers({});
    setIsComplete(false);
  }

  if (isComplete) {
    return <EligibilityResult answers={answers} cardId={card?.id} onRestart={restartCheck} />;
  }
  // The key restarts the steps if the card loads late and removes the age question.
  return (
    <QuestionFlow
      key={card?.id}
      title={t('tests.eligibility.title')}
      questions={questionIds.map((id) => buildQuestion(t, id))}
      answers={answers}
      renderQuestion={(question) => (
        <QuestionCard question={question} cardId={card?.id}>
          {question.id === 'illness' && <DiseaseListButton />}
        </QuestionCard>
      )}
      onAnswer={(id, value) => setSelectedAnswers({ ...selectedAnswers, [id]: value })}
      onComplete={() => setIsComplete(true)}
    />
  );
}
