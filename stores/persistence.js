import { createJSONStorage } from 'zustand/middleware';

/** Adapts the storage adapter to the key-value interface of zustand and TanStack Query. */
export function createKeyValueStorage(storage) {
  return {
    getItem: (name) => storage.readText(`${name}.json`),
    setItem: (name, text) => storage.writeText(`${name}.json`, text),
    removeItem: (name) => storage.removeFile(`${name}.json`),
  };
}

/**
 * A write that fails, as on a full device, calls `onWriteError(error)` instead of throwing from
 * `setState`. The state stays in memory, and the store's next write saves all of it.
 */
export function createStoreStorage(storage, onWriteError) {
  const keyValueStorage = createKeyValueStorage(storage);

  function setItem(name, text) {
    try {
      keyValueStorage.setItem(name, text);
    } catch (error) {
      onWriteError(error);
    }
  }

  return createJSONStorage(() => ({ ...keyValueStorage, setItem }));
}

/** Returns `initialState` overridden by each stored value that has the expected type. */
function restoreState(initialState, storedState) {
  const entries = Object.entries(initialState).map(([key, initialValue]) => {
    const storedValue = storedState?.[key] ?? initialValue;
    const hasExpectedType =
      initialValue === null || storedValue.constructor.name === initialValue.constructor.name;
    return [key, hasExpectedType ? storedValue : initialValue];
  });
  return Object.fromEntries(entries);
}

/** Returns the `persist` options that save the keys of `initialState` to `<name>.json`. */
export function buildPersistOptions({ name, version, initialState, migrate }) {
  return {
    name,
    version,
    migrate,
    partialize: (state) =>
      Object.fromEntries(Object.keys(initialState).map((key) => [key, state[key]])),
    merge: (storedState, state) => ({ ...state, ...restoreState(initialState, storedState) }),
  };
}
