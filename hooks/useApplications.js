import { listApplications } from '@/services/applicationService';
import { useSyncedCollection } from './useSyncedCollection';

/** Returns the account's application summaries, with the drafts that are not yet synced. */
export function useApplications() {
  return useSyncedCollection('applications', listApplications);
}
