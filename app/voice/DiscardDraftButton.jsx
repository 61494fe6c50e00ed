import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '@/components';
import { useVoiceDrafts } from './useVoiceDrafts';

export function DiscardDraftButton({ draftId, onDiscard }) {
  const { t } = useTranslation();
  const { discardDraft } = useVoiceDrafts();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDiscard() {
    setIsConfirming(false);
    onDiscard?.();
    discardDraft(draftId);
  }

  return (
    <>
      <Button
        variant="destructiveText"
        icon="trash-outline"
        className="min-h-14"
        label={t('voice.draft.discard')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('voice.draft.discardTitle')}
        message={t('voice.draft.discardMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDiscard}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
