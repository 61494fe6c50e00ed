import { formatPhone } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, DetailRow, ErrorNotice, Notice, Sheet, Text } from '@/components';
import { INSURER_PHONE } from '@/constants/phoneNumbers';
import { usePhoneCall } from '@/hooks/usePhoneCall';
import { formatDateTime } from '@/locales/format';
import { useUpdateFollowUp } from './useFollowUp';

function FaxDetails({ delivery: { insurerBranch, faxNumber, finishedAt } }) {
  const { t } = useTranslation();
  return (
    <>
      <Text color="gray">{t('followUp.receipt.message')}</Text>
      <View className="gap-2 rounded-2xl bg-purple-50 p-4">
        <DetailRow label={t('delivery.fields.branch')} value={insurerBranch} />
        <DetailRow label={t('delivery.fields.faxNumber')} value={formatPhone(faxNumber)} />
        <DetailRow label={t('delivery.fields.sentAt')} value={formatDateTime(finishedAt)} />
      </View>
      <Notice message={t('followUp.receipt.notFoundHint')} />
    </>
  );
}

export function ReceiptSheet({ delivery, followUp: { isReceiptConfirmed }, onClose }) {
  const { t } = useTranslation();
  const callPhone = usePhoneCall();
  const update = useUpdateFollowUp(delivery.applicationId);
  const footer = (
    <>
      <ErrorNotice error={update.error} />
      <Button
        variant={isReceiptConfirmed ? 'text' : 'primary'}
        label={t(isReceiptConfirmed ? 'followUp.receipt.undo' : 'followUp.receipt.confirm')}
        isLoading={update.isPending}
        onPress={() =>
          update.mutate({ isReceiptConfirmed: !isReceiptConfirmed }, { onSuccess: onClose })
        }
      />
    </>
  );

  return (
    <Sheet isVisible title={t('followUp.receipt.title')} footer={footer} onClose={onClose}>
      {delivery.filedElsewhereDate ? (
        <Text color="gray">{t('followUp.receipt.filedElsewhereMessage')}</Text>
      ) : (
        <FaxDetails delivery={delivery} />
      )}
      <Button
        variant="secondary"
        icon="call"
        label={t('applications.call', { phone: INSURER_PHONE })}
        onPress={() => callPhone(INSURER_PHONE)}
      />
    </Sheet>
  );
}
