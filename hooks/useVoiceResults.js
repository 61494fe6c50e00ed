import { useQuery } from '@tanstack/react-query';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '@/services/queryClient';
import { listVoiceResults } from '@/services/voiceService';

const queryKey = ['voice-results'];

/** `data` is the account's results, newest first. `cardId` is null for the user's own. */
export function useVoiceResults() {
  return useQuery({
    queryKey,
    queryFn: async () => (await listVoiceResults()).items,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

/** Shows a confirmed write at once through `updateResults(results)`, then refetches. */
export function updateCachedVoiceResults(updateResults) {
  queryClient.setQueryData(queryKey, (results = []) => updateResults(results));
  queryClient.invalidateQueries({ queryKey });
}
