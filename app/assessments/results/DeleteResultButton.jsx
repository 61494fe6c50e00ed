import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '@/components';
import { useToast } from '@/contexts/ToastContext';
import { useTestResultWrites } from '@/hooks/useTestResults';

export function DeleteResultButton({ resultId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { deleteResult } = useTestResultWrites();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    navigation.goBack();
    deleteResult(resultId);
    showToast(t('testResult.deleted'));
  }

  return (
    <>
      <Button
        variant="destructiveText"
        icon="trash-outline"
        label={t('testResult.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('testResult.deleteTitle')}
        message={t('testResult.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
