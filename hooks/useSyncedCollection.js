import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { PERSISTED_QUERY_OPTIONS } from '@/services/queryClient';
import { outboxStore } from '@/stores/outboxStore';
import { applyWrite } from '@/stores/outboxSync';
import { useAccountStore } from './useAccountStore';

function applyEntry(items = [], entry) {
  const syncStatus = entry.rejection ? 'rejected' : 'pending';
  return applyWrite(items, entry, { ...entry.body, ...entry.localFields, syncStatus });
}

/**
 * Returns the query `[resource]`, whose `data` is the server's items with the unsent writes applied.
 * An unsent item has `syncStatus`: `pending` or `rejected`.
 */
export function useSyncedCollection(resource, listItems) {
  const query = useQuery({
    queryKey: [resource],
    queryFn: async () => (await listItems()).items,
    ...PERSISTED_QUERY_OPTIONS,
  });
  const entries = useAccountStore(outboxStore, (state) => state.entries);
  const data = useMemo(
    () => entries.filter((entry) => entry.resource === resource).reduce(applyEntry, query.data),
    [entries, query.data, resource],
  );
  return { ...query, data };
}

/**
 * Writes to `/<resource>/<id>` through the outbox. `localFields` stand in for the fields that the
 * server computes, until it responds. The secure item `secureKey` is merged into `body` when sent.
 */
export function useSyncedWrites(resource) {
  const enqueueEntry = useAccountStore(outboxStore, (state) => state.enqueueEntry);
  return useMemo(
    () => ({
      saveItem: (id, body, localFields, secureKey) =>
        enqueueEntry({ resource, id, method: 'PUT', body, localFields, secureKey }),
      deleteItem: (id) => enqueueEntry({ resource, id, method: 'DELETE' }),
    }),
    [enqueueEntry, resource],
  );
}
