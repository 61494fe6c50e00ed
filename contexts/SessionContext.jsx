import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { queryClient } from '@/services/queryClient';
import { createAccountData } from '@/stores/accountData';
import { outboxStore } from '@/stores/outboxStore';
import { createOutboxFlusher } from '@/stores/outboxSync';
import { createKeyValueStorage } from '@/stores/persistence';
import { useAdapters } from './AdaptersContext';
import { createRequiredContext } from './createRequiredContext';
import { useToast } from './ToastContext';

// Increment when the shape of a persisted response changes. The cache is then refetched.
const READ_CACHE_VERSION = '1';

const [SessionContext, useSession] = createRequiredContext('SessionProvider');

/** Returns the signed-in account's data (see createAccountData) and `flushOutbox`. */
export { useSession };

function createSession(adapters, accountId, onWriteError) {
  const accountData = createAccountData(adapters, accountId, onWriteError);
  return {
    ...accountData,
    flushOutbox: createOutboxFlusher(accountData.getStore(outboxStore), accountData.secureStore),
  };
}

function buildReadCacheOptions(storage) {
  return {
    persister: createAsyncStoragePersister({
      storage: createKeyValueStorage(storage),
      key: 'readCache',
    }),
    buster: READ_CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      // A query whose last refetch failed still holds data that must open offline.
      shouldDehydrateQuery: ({ meta, state }) =>
        Boolean(meta?.isPersisted) && state.data !== undefined,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
}

export function SessionProvider({ accountId, children }) {
  const adapters = useAdapters();
  const { showError } = useToast();
  const [session] = useState(() =>
    createSession(adapters, accountId, () => showError({ code: 'storage_write_failed' })),
  );
  const [persistOptions] = useState(() => buildReadCacheOptions(session.storage));

  return (
    <SessionContext value={session}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </SessionContext>
  );
}
