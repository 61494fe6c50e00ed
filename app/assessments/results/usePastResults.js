import { sortNewestFirst } from '@naranhi/domain';
import { useCards } from '@/hooks/useCards';
import { useTestResults } from '@/hooks/useTestResults';
import { useVoiceResults } from '@/hooks/useVoiceResults';

/** The query of the test results, with the voice results merged in as kind `voice`. */
export function usePastResults() {
  const testQuery = useTestResults();
  const voiceQuery = useVoiceResults();
  const voiceResults = (voiceQuery.data ?? []).map((result) => ({ ...result, kind: 'voice' }));
  const { data: cards } = useCards();
  // A card that was deleted offline keeps its cached results until the deletion syncs.
  const isCardDeleted = ({ cardId }) => cardId && cards?.every(({ id }) => id !== cardId);
  const results = testQuery.data?.concat(voiceResults).filter((result) => !isCardDeleted(result));
  const isAwaitingVoiceResults = results?.length === 0 && voiceQuery.isLoading;

  return {
    ...testQuery,
    data: results && !isAwaitingVoiceResults ? sortNewestFirst(results) : undefined,
    isError: testQuery.isError || voiceQuery.isError,
    refetch: (options) => Promise.all([testQuery.refetch(options), voiceQuery.refetch(options)]),
  };
}
