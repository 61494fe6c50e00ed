const isSameRevision = (first, second) =>
  first.id === second.id && first.revision === second.revision;

/**
 * The writes that the server has not acknowledged, oldest first. An entry is
 * `{ resource, id, method, body, localFields, secureKey, revision, rejection }`, one per record.
 */
export const outboxStore = {
  name: 'outbox',
  version: 1,
  initialState: { entries: [], lastRevision: 0 },
  createActions: (set, get) => {
    const updateEntries = (update) => set(({ entries }) => ({ entries: update(entries) }));
    const removeEntries = (predicate) =>
      updateEntries((entries) => entries.filter((entry) => !predicate(entry)));

    return {
      /** A record's new entry takes the position of its previous one. */
      enqueueEntry: (write) =>
        set(({ entries, lastRevision }) => {
          const newEntry = { ...write, revision: lastRevision + 1, rejection: null };
          const isQueued = entries.some(({ id }) => id === write.id);
          return {
            lastRevision: newEntry.revision,
            entries: isQueued
              ? entries.map((entry) => (entry.id === write.id ? newEntry : entry))
              : [...entries, newEntry],
          };
        }),

      /** An edit made while `sentEntry` was in flight has a later revision, and stays. */
      acknowledgeEntry: (sentEntry) => removeEntries((entry) => isSameRevision(entry, sentEntry)),

      /** `rejection` is `{ code, fieldErrors }`, or null to send the entry again. */
      setRejection: (sentEntry, rejection) =>
        updateEntries((entries) =>
          entries.map((entry) =>
            isSameRevision(entry, sentEntry) ? { ...entry, rejection } : entry,
          ),
        ),

      removeEntries,
      countUnsyncedItems: () => get().entries.length,
    };
  },
};
