import { sendRequest } from '@/services/apiClient';
import { ApiError } from '@/services/apiError';
import { queryClient } from '@/services/queryClient';

/** Returns `items` after a DELETE of `id`, or after a PUT that merges `fields` into it. */
export function applyWrite(items, { id, method }, fields) {
  if (method === 'DELETE') return items.filter((item) => item.id !== id);
  if (!items.some((item) => item.id === id)) return [...items, { id, ...fields }];
  return items.map((item) => (item.id === id ? { ...item, ...fields } : item));
}

/** A 401 or 403 is not a rejection: the write succeeds after sign-in or a switch of role. */
function isRejection(error) {
  return error instanceof ApiError && !error.isTransient && ![401, 403].includes(error.status);
}

function mergeDeep(target, source) {
  if (source === null || typeof source !== 'object') return source;
  const entries = Object.entries(source).map(([key, value]) => [
    key,
    mergeDeep(target?.[key], value),
  ]);
  return { ...target, ...Object.fromEntries(entries) };
}

/** Adds the fields that must stay out of the outbox file: the JSON of the secure item `secureKey`. */
async function buildRequestBody({ body, secureKey }, secureStore) {
  // An unreadable item must not block the outbox. The server keeps the values that it has.
  const secureJson = secureKey && (await secureStore.getItem(secureKey).catch(() => null));
  return secureJson ? mergeDeep(body, JSON.parse(secureJson)) : body;
}

async function sendEntry(entry, secureStore) {
  const { resource, id, method } = entry;
  const data = await buildRequestBody(entry, secureStore);
  try {
    return await sendRequest({ method, url: `/${resource}/${id}`, data });
  } catch (error) {
    if (method === 'DELETE' && error.status === 404) return null;
    throw error;
  }
}

/** A record waits while its card is unsent, because the server would not know `cardId`. */
function findNextEntry(entries) {
  const unsentIds = new Set(entries.map(({ id }) => id));
  return entries.find((entry) => !entry.rejection && !unsentIds.has(entry.body?.cardId));
}

async function syncEntry(store, entry, secureStore) {
  const queryKey = [entry.resource];
  try {
    const savedItem = await sendEntry(entry, secureStore);
    await queryClient.cancelQueries({ queryKey, exact: true });
    queryClient.setQueryData(queryKey, (items) => items && applyWrite(items, entry, savedItem));
    store.getState().acknowledgeEntry(entry);
  } catch (error) {
    if (!isRejection(error)) throw error;
    store.getState().setRejection(entry, { code: error.code, fieldErrors: error.fieldErrors });
  }
  // Deleting a card also changes the records that belong to it.
  queryClient.invalidateQueries(entry.method === 'DELETE' ? {} : { queryKey });
}

/**
 * Returns `flushOutbox()`, which sends the entries of `store` in order, one at a time. It rejects
 * with the ApiError of the first transient failure, and the unsent entries stay.
 */
export function createOutboxFlusher(store, secureStore) {
  let activeFlush = null;

  async function sendEntries() {
    let entry = findNextEntry(store.getState().entries);
    while (entry) {
      await syncEntry(store, entry, secureStore);
      entry = findNextEntry(store.getState().entries);
    }
  }

  return function flushOutbox() {
    activeFlush ??= sendEntries().finally(() => {
      activeFlush = null;
    });
    return activeFlush;
  };
}
