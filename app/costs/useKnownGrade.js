import { BENEFIT_GRADES } from '@naranhi/domain';
import { useTestResults } from '@/hooks/useTestResults';

const EXAMPLE_GRADE = '3';

/** Returns the card's grade, else its latest estimate, else an example, and which `source` it is. */
export function useKnownGrade(card) {
  const { data: results = [] } = useTestResults();
  const estimate = results.find(
    ({ kind, cardId }) => kind === 'detailed' && cardId === (card?.id ?? null),
  )?.estimate;

  if (BENEFIT_GRADES.includes(card?.grade)) return { grade: card.grade, source: 'card' };
  if (BENEFIT_GRADES.includes(estimate)) return { grade: estimate, source: 'estimate' };
  return { grade: EXAMPLE_GRADE, source: 'example' };
}
