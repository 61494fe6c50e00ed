import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/contexts/SessionContext';
import { useAccount, useUpdateAccount } from '@/hooks/useAccount';
import { useAccountStore } from '@/hooks/useAccountStore';
import { useIsOnline } from '@/hooks/useIsOnline';
import { outboxStore } from '@/stores/outboxStore';
import { useServerAccount } from './useServerAccount';

const FLUSH_DEBOUNCE_MS = 400;
const FLUSH_RETRY_INTERVAL_MS = 10_000;

function useOutboxSync() {
  const { flushOutbox } = useSession();
  const isOnline = useIsOnline();
  const entries = useAccountStore(outboxStore, (state) => state.entries);

  useEffect(() => {
    if (!isOnline || entries.length === 0) return undefined;

    // After a transient failure the entries stay, and the interval sends them again.
    const attemptFlush = () => flushOutbox().catch(() => {});
    const timeoutId = setTimeout(attemptFlush, FLUSH_DEBOUNCE_MS);
    const intervalId = setInterval(attemptFlush, FLUSH_RETRY_INTERVAL_MS);
    return () => {
      clearTimeout(timeoutId);
      clearInterval(intervalId);
    };
  }, [entries, flushOutbox, isOnline]);
}

/** Reports the app's language, in which the server writes push notifications. */
function useLanguageSync() {
  const { language } = useTranslation().i18n;
  const isOnline = useIsOnline();
  const accountLanguage = useAccount().language;
  const { mutate: updateAccount } = useUpdateAccount();

  useEffect(() => {
    if (isOnline && language !== accountLanguage) updateAccount({ language });
  }, [accountLanguage, isOnline, language, updateAccount]);
}

export function SyncEffects() {
  useOutboxSync();
  useServerAccount();
  useLanguageSync();
  return null;
}
