import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

// Shows the selection, and keeps a double tap from answering the next question as well.
const ADVANCE_DELAY_MS = 300;

function findResumeIndex(questions, answers) {
  const unansweredIndex = questions.findIndex(({ id }) => answers[id] === undefined);
  return unansweredIndex === -1 ? questions.length - 1 : unansweredIndex;
}

/** Starts at the first unanswered question, and advances after each answer. */
export function useQuestionSteps({ questions, answers, onAnswer, onComplete }) {
  const navigation = useNavigation();
  const [questionIndex, setQuestionIndex] = useState(() => findResumeIndex(questions, answers));
  const [isAdvancing, setIsAdvancing] = useState(false);

  const advanceQuestion = useEffectEvent(() => {
    setIsAdvancing(false);
    if (questionIndex + 1 < questions.length) setQuestionIndex(questionIndex + 1);
    else onComplete();
  });

  useEffect(() => {
    if (!isAdvancing) return undefined;
    const timeoutId = setTimeout(() => advanceQuestion(), ADVANCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isAdvancing]);

  // The header's Back button and Android's both dispatch GO_BACK. Other actions leave the screen.
  usePreventRemove(questionIndex > 0, ({ data: { action } }) => {
    setIsAdvancing(false);
    if (action.type === 'GO_BACK') setQuestionIndex(questionIndex - 1);
    else navigation.dispatch(action);
  });

  function selectAnswer(value) {
    onAnswer(questions[questionIndex].id, value);
    setIsAdvancing(true);
  }

  return { questionIndex, selectAnswer };
}
