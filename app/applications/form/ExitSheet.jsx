import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '@/components';
import { useToast } from '@/contexts/ToastContext';
import { useDraftWrites } from '../drafts/useDraftWrites';
import { ErasureNotice } from '../ErasureNotice';

/** Leaves the form. Discarding is confirmed in the same sheet, because iOS shows one at a time. */
export function ExitSheet({ isVisible, draftId, summary, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { discardDraft } = useDraftWrites();
  const [isDiscarding, setIsDiscarding] = useState(false);

  function closeSheet() {
    setIsDiscarding(false);
    onClose();
  }

  function leaveForm() {
    onClose();
    navigation.pop();
  }

  function confirmDiscard() {
    leaveForm();
    discardDraft(draftId);
    showToast(t('applications.discard.done'));
  }

  const section = isDiscarding ? 'discard' : 'exit';
  const buttons = isDiscarding
    ? [
        {
          variant: 'destructive',
          label: t('applications.discard.confirm'),
          onPress: confirmDiscard,
        },
        { variant: 'text', label: t('common.cancel'), onPress: closeSheet },
      ]
    : [
        { variant: 'primary', label: t('applications.exit.confirm'), onPress: leaveForm },
        {
          variant: 'destructiveText',
          label: t('applications.discard.open'),
          onPress: () => setIsDiscarding(true),
        },
      ];

  return (
    <Sheet
      isVisible={isVisible}
      title={t(`applications.${section}.title`)}
      footer={buttons.map((buttonProps) => (
        <Button key={buttonProps.variant} {...buttonProps} />
      ))}
      onClose={closeSheet}
    >
      <Text color="gray">{t(`applications.${section}.message`)}</Text>
      {!isDiscarding && summary && <ErasureNotice application={summary} />}
    </Sheet>
  );
}
