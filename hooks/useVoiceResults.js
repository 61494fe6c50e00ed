import { useQuery } from '@tanstack/react-query';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '@/services/queryClient';
import { listVoiceResults } from '@/services/voiceService';

const queryKey = ['voice-results'];

/** `data` is `select(results)`, or all results, newest first. A null `cardId` is the user. */
export function useVoiceResults(select) {
  return useQuery({
    queryKey,
    queryFn: async () => (await listVoiceResults()).items,
    select,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

/** Shows a confirmed write at once through `updateResults(results)`, then refetches. */
export function updateCachedVoiceResults(updateResults) {
  queryClient.setQueryData(queryKey, (results = []) => updateResults(results));
  queryClient.invalidateQueries({ queryKey });
}
