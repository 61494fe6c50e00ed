import { sortNewestFirst } from '@naranhi/domain';
import { useMemo } from 'react';
import { listApplications } from '@/services/applicationService';
import { useSyncedCollection } from './useSyncedCollection';

/** Returns the account's application summaries, newest first, including unsynced drafts. */
export function useApplications() {
  const query = useSyncedCollection('applications', listApplications);
  const data = useMemo(() => query.data && sortNewestFirst(query.data), [query.data]);
  return { ...query, data };
}
