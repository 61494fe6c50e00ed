import { createContext, useContext } from 'react';

/** Returns a context, and a hook that throws outside that context's provider. */
export function createRequiredContext(providerName) {
  const Context = createContext(null);

  function useRequiredContext() {
    const value = useContext(Context);
    if (value === null) throw new Error(`This hook requires an ancestor ${providerName}`);
    return value;
  }

  return [Context, useRequiredContext];
}
