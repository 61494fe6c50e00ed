import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/contexts/SessionContext';
import { useAccount, useUpdateAccount } from '@/hooks/useAccount';
import { useAccountStore } from '@/hooks/useAccountStore';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getAccount } from '@/services/accountService';
import { replaceAccount } from '@/stores/authStore';
import { outboxStore } from '@/stores/outboxStore';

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

/** Follows the server's copy of the account, and reports the language for push notifications. */
function useAccountSync() {
  const { language } = useTranslation().i18n;
  const isOnline = useIsOnline();
  const accountLanguage = useAccount().language;
  const { mutate: updateAccount } = useUpdateAccount();
  const { data: serverAccount } = useQuery({ queryKey: ['account'], queryFn: getAccount });

  useEffect(() => {
    if (serverAccount) replaceAccount(serverAccount);
  }, [serverAccount]);

  useEffect(() => {
    if (isOnline && language !== accountLanguage) updateAccount({ language });
  }, [accountLanguage, isOnline, language, updateAccount]);
}

export function SyncEffects() {
  useOutboxSync();
  useAccountSync();
  return null;
}
