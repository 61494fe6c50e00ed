import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '@/components';
import { useToast } from '@/contexts/ToastContext';
import { updateCachedVoiceResults } from '@/hooks/useVoiceResults';
import { deleteVoiceResult } from '@/services/voiceService';

export function DeleteResultButton({ resultId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteVoiceResult(resultId),
    onSuccess() {
      navigation.goBack();
      updateCachedVoiceResults((results) => results.filter(({ id }) => id !== resultId));
      showToast(t('voice.result.deleted'));
    },
  });

  return (
    <>
      <Button
        variant="destructiveText"
        icon="trash-outline"
        label={t('voice.result.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('voice.result.deleteTitle')}
        message={t('voice.result.deleteMessage')}
        confirmLabel={t('common.delete')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
