import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { NotFoundState } from './NotFoundState';
import { QueryPlaceholder } from './QueryPlaceholder';
import { StaleDataNotice } from './StaleDataNotice';

/** Renders `children(query.data)`, or the state that explains why there is no data. */
export function QueryState({ query, skeletonCardCount, children }) {
  useRefetchOnFocus(query);

  if (query.data === null || query.error?.status === 404) return <NotFoundState />;
  if (query.data === undefined)
    return <QueryPlaceholder query={query} skeletonCardCount={skeletonCardCount} />;
  return (
    <>
      <StaleDataNotice query={query} />
      {children(query.data)}
    </>
  );
}
