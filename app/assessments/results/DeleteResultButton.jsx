import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '@/components';
import { useToast } from '@/contexts/ToastContext';

/** Asks for confirmation, awaits `onDelete()`, and closes the result's screen. */
export function DeleteResultButton({ onDelete }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: onDelete,
    onSuccess() {
      navigation.goBack();
      showToast(t('testResult.deleted'));
    },
  });

  function openSheet() {
    deletion.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button
        variant="destructiveText"
        icon="trash-outline"
        label={t('testResult.delete')}
        onPress={openSheet}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('testResult.deleteTitle')}
        message={t('testResult.deleteMessage')}
        confirmLabel={t('common.delete')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
