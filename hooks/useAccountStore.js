import { useStore } from 'zustand';
import { useSession } from '@/contexts/SessionContext';

/** Subscribes to the signed-in account's instance of the store `definition`. */
export function useAccountStore(definition, selector) {
  return useStore(useSession().getStore(definition), selector);
}
