import { getSeoulDate } from '@naranhi/domain';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Returns today's date in Seoul, and updates it when the app returns to the foreground. */
export function useToday() {
  return useSyncExternalStore(focusManager.subscribe, () => getSeoulDate(Date.now()));
}
