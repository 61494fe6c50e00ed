import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { buildPersistOptions, createStoreStorage } from './persistence';

// The secure store cannot list its keys, so the account keeps an index of them.
const secureKeyStore = { name: 'secureKeys', version: 1, initialState: { keys: [] } };

/** Everything that one account keeps on the device: files, secure items and stores. */
export function createAccountData(adapters, accountId, onWriteError) {
  const directory = `accounts/${accountId}`;
  const storesByName = new Map();
  let isErased = false;

  /** The storage adapter, with each path relative to the account's directory. */
  const storage = Object.fromEntries(
    Object.entries(adapters.storage).map(([methodName, method]) => [
      methodName,
      (path, ...rest) => (isErased ? null : method(`${directory}/${path}`, ...rest)),
    ]),
  );

  /** Returns the store of `{ name, version, initialState, createActions?, migrate? }`. */
  function getStore(definition) {
    if (!storesByName.has(definition.name)) {
      const createState = (set, get) => ({
        ...definition.initialState,
        ...definition.createActions?.(set, get),
      });
      const options = {
        ...buildPersistOptions(definition),
        storage: createStoreStorage(storage, onWriteError),
      };
      storesByName.set(definition.name, createStore(persist(createState, options)));
    }
    return storesByName.get(definition.name);
  }

  const keyStore = getStore(secureKeyStore);
  const listOtherKeys = (key) => keyStore.getState().keys.filter((otherKey) => otherKey !== key);

  const secureStore = {
    getItem: (key) => adapters.secureStore.getItem(`${accountId}.${key}`),
    async setItem(key, value) {
      keyStore.setState({ keys: [...listOtherKeys(key), key] });
      await adapters.secureStore.setItem(`${accountId}.${key}`, value);
    },
    async removeItem(key) {
      await adapters.secureStore.removeItem(`${accountId}.${key}`);
      keyStore.setState({ keys: listOtherKeys(key) });
    },
  };

  /** Sums `countUnsyncedItems()` over the open stores that define that action. */
  function countUnsyncedItems() {
    const counts = [...storesByName.values()].map(
      (store) => store.getState().countUnsyncedItems?.() ?? 0,
    );
    return counts.reduce((total, count) => total + count, 0);
  }

  /** Later writes, such as a throttled cache save, are dropped. */
  async function eraseAll() {
    isErased = true;
    await Promise.allSettled(keyStore.getState().keys.map(secureStore.removeItem));
    await adapters.storage.removeDirectory(directory);
  }

  return { storage, secureStore, getStore, countUnsyncedItems, eraseAll };
}
