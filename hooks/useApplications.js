import { useMemo } from 'react';
import { listApplications } from '@/services/applicationService';
import { useSyncedCollection } from './useSyncedCollection';

const compareNewestFirst = (first, second) =>
  Date.parse(second.createdAt) - Date.parse(first.createdAt);

/** Returns the account's application summaries, newest first, including unsynced drafts. */
export function useApplications() {
  const query = useSyncedCollection('applications', listApplications);
  const data = useMemo(() => query.data && [...query.data].sort(compareNewestFirst), [query.data]);
  return { ...query, data };
}
