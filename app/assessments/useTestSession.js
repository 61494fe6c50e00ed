import { useNavigation, useRoute } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useAccountStore } from '@/hooks/useAccountStore';
import { useTestResultWrites } from '@/hooks/useTestResults';
import { isSameTest, testProgressStore } from '@/stores/testProgressStore';

/** Returns the QuestionFlow props that save a test of `kind` for the route's card, if any. */
export function useTestSession(kind) {
  const navigation = useNavigation();
  const testKey = { kind, cardId: useRoute().params?.cardId ?? null };
  const { tests, saveAnswer, removeTest } = useAccountStore(testProgressStore);
  const { saveResult } = useTestResultWrites();
  const answers = tests.find((test) => isSameTest(test, testKey))?.answers ?? {};

  function finishTest() {
    const resultId = randomUUID();
    const { hasDementia = null, ...itemAnswers } = answers;
    const createdAt = new Date().toISOString();
    saveResult(resultId, { ...testKey, answers: itemAnswers, hasDementia, createdAt });
    removeTest(testKey);
    navigation.replace('TestResult', { resultId });
  }

  return {
    cardId: testKey.cardId,
    answers,
    onAnswer: (questionId, value) => saveAnswer(testKey, questionId, value),
    onComplete: finishTest,
  };
}
