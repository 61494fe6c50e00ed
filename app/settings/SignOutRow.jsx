import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, ListRow, Notice } from '@/components';
import { useSession } from '@/contexts/SessionContext';
import { useEndSession } from '@/hooks/useEndSession';
import { revokeSession } from '@/services/authService';

export function SignOutRow() {
  const { t } = useTranslation();
  const unsyncedCount = useSession().countUnsyncedItems();
  const signOut = useEndSession();
  const [isConfirming, setIsConfirming] = useState(false);

  function openSheet() {
    signOut.reset();
    setIsConfirming(true);
  }

  // If the token could not be revoked, a second confirmation clears only this device.
  return (
    <>
      <ListRow icon="log-out" tone="gray" title={t('signOut.action')} onPress={openSheet} />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive={unsyncedCount > 0}
        isLoading={signOut.isPending}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t(signOut.isError ? 'signOut.deviceOnly' : 'signOut.action')}
        onConfirm={() => signOut.mutate(signOut.isError ? undefined : revokeSession)}
        onClose={() => setIsConfirming(false)}
      >
        {unsyncedCount > 0 && (
          <Notice
            tone="rose"
            icon="warning"
            title={t('signOut.unsyncedTitle', { count: unsyncedCount })}
            message={t('signOut.unsyncedMessage')}
          />
        )}
        {signOut.isError && (
          <Notice
            role="alert"
            tone="amber"
            icon="cloud-offline"
            message={t('signOut.serverUnreachable')}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
