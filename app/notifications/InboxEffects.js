import { useEffect } from 'react';
import { useInboxSummary } from '@/hooks/useInboxSummary';
import { queryClient } from '@/services/queryClient';

const POLL_INTERVAL_MS = 30_000;

/** Polls the inbox. A new notification means that a record changed, so open screens refetch. */
export function InboxEffects() {
  const { data } = useInboxSummary({ refetchInterval: POLL_INTERVAL_MS });
  const newestId = data?.items[0]?.id;

  useEffect(() => {
    if (newestId) queryClient.invalidateQueries({}, { cancelRefetch: false });
  }, [newestId]);

  return null;
}
