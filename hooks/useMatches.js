import { useQuery } from '@tanstack/react-query';
import { getMatch, listMatches } from '@/services/matchService';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '@/services/queryClient';
import { useAccount } from './useAccount';

/** `data` is the family's matches, the open ones first. */
export function useMatches() {
  return useQuery({
    queryKey: ['matches', 'family'],
    queryFn: async () => (await listMatches()).items,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

/** Returns the match as the current role sees it. A family's starts from its stored list. */
export function useMatch(matchId) {
  const { role } = useAccount();
  return useQuery({
    queryKey: ['matches', role, matchId],
    queryFn: () => getMatch(matchId),
    initialData: () =>
      queryClient.getQueryData(['matches', role])?.find(({ id }) => id === matchId),
    staleTime: 0,
  });
}
