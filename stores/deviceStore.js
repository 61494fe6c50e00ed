import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { buildPersistOptions, createStoreStorage } from './persistence';

// `persist` needs a storage at creation, which precedes the adapters.
const DETACHED_STORAGE = { getItem: () => null, setItem() {}, removeItem() {} };

/** Creates a store that belongs to the device, not to an account. */
export function createDeviceStore(definition) {
  return create(
    persist(() => definition.initialState, {
      ...buildPersistOptions(definition),
      storage: DETACHED_STORAGE,
    }),
  );
}

export function hydrateDeviceStore(store, storage, onWriteError) {
  store.persist.setOptions({ storage: createStoreStorage(storage, onWriteError) });
  store.persist.rehydrate();
}
