import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, ConfirmSheet, Notice } from '@/components';
import { useAccountStore } from '@/hooks/useAccountStore';
import { getErrorMessage } from '@/locales/errorMessages';
import { outboxStore } from '@/stores/outboxStore';

function RejectedWrite({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setRejection, removeEntries } = useAccountStore(outboxStore);
  const [isConfirming, setIsConfirming] = useState(false);
  const [fieldErrorCode] = Object.values(entry.rejection.fieldErrors);
  const isEditableCard = entry.resource === 'cards' && fieldErrorCode;

  return (
    <Notice
      role="alert"
      tone="rose"
      icon="alert-circle"
      title={t([`sync.rejected.${entry.resource}`, 'sync.rejected.other'])}
      message={getErrorMessage({ code: fieldErrorCode ?? entry.rejection.code })}
    >
      <ButtonRow>
        <Button
          variant="destructiveText"
          label={t('sync.discard')}
          onPress={() => setIsConfirming(true)}
        />
        {isEditableCard ? (
          <Button
            variant="text"
            label={t('common.edit')}
            onPress={() => navigation.navigate('CardEditor', { cardId: entry.id })}
          />
        ) : (
          <Button
            variant="text"
            label={t('common.retry')}
            onPress={() => setRejection(entry, null)}
          />
        )}
      </ButtonRow>
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('sync.discardTitle')}
        message={t('sync.discardMessage')}
        confirmLabel={t('sync.discard')}
        onConfirm={() => removeEntries(({ id }) => id === entry.id)}
        onClose={() => setIsConfirming(false)}
      />
    </Notice>
  );
}

/** Lists the outbox entries that the server rejected. */
export function RejectedWrites() {
  const entries = useAccountStore(outboxStore, (state) => state.entries);
  return entries
    .filter((entry) => entry.rejection)
    .map((entry) => <RejectedWrite key={entry.id} entry={entry} />);
}
