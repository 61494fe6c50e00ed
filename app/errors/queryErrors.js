import { queryClient } from '@/services/queryClient';

// An expected failure, such as an ApiError, has a code like `offline` that the app translates.
const EXPECTED_CODE_PATTERN = /^[a-z_]+$/;

/** Calls `listener(error)` when a query or a mutation fails unexpectedly. Returns an unsubscriber. */
export function subscribeToUnexpectedErrors(listener) {
  function handleCacheEvent({ action }) {
    if (action?.type !== 'error') return;
    if (!EXPECTED_CODE_PATTERN.test(action.error?.code ?? '')) listener(action.error);
  }

  const caches = [queryClient.getQueryCache(), queryClient.getMutationCache()];
  const unsubscribers = caches.map((cache) => cache.subscribe(handleCacheEvent));
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
