import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, Heading, Screen } from '@/components';
import { useToast } from '@/contexts/ToastContext';
import { useEndSession } from '@/hooks/useEndSession';
import { deleteAccount } from '@/services/accountService';
import { TopicCards } from './TopicCards';

const TOPICS = [
  { name: 'erased', icon: 'trash', tone: 'rose' },
  { name: 'cancelled', icon: 'close-circle', tone: 'amber' },
  { name: 'retained', icon: 'archive', tone: 'blue' },
];

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const deletion = useEndSession();
  const [isConfirming, setIsConfirming] = useState(false);

  async function requestDeletion() {
    await deleteAccount();
    showToast(t('accountDeletion.deleted'));
  }

  return (
    <Screen
      title={t('accountDeletion.title')}
      footer={
        <Button
          variant="destructive"
          label={t('accountDeletion.title')}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Heading variant="question" title={t('accountDeletion.question')} />
      <TopicCards section="accountDeletion" topics={TOPICS} />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        isLoading={deletion.isPending}
        error={deletion.error}
        title={t('accountDeletion.confirmTitle')}
        message={t('accountDeletion.confirmMessage')}
        confirmLabel={t('accountDeletion.confirm')}
        onConfirm={() => deletion.mutate(requestDeletion)}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
