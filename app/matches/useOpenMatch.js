import { isMatchOpen } from '@naranhi/domain';
import { useMatches } from '@/hooks/useMatches';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';

/** Returns the requested or accepted match of `cardId` with `centerId`, if there is one. */
export function useOpenMatch({ cardId, centerId }) {
  const query = useMatches();
  useRefetchOnFocus(query);
  return query.data?.find(
    (match) => match.cardId === cardId && match.centerId === centerId && isMatchOpen(match),
  );
}
