import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Notice, RowGroup } from '@/components';
import { useToast } from '@/contexts/ToastContext';
import { retryDelivery } from '@/services/deliveryService';
import { PacketActions } from '../../applications/packet/PacketActions';
import { FilingSheet } from '../followUp/FilingSheet';
import { useDeliveryMutation } from '../useDelivery';
import { OtherFilingMethods } from './OtherFilingMethods';
import { RecordButton, StatusLayout } from './StatusLayout';
import { useReturnToDraft } from './useReturnToDraft';

function useFailureButtons({ applicationId, parentId, erasedAt, isCardDeleted }) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const retry = useDeliveryMutation(retryDelivery);
  const edit = useReturnToDraft();

  const renderButton = (mutation, buttonProps) => (
    <Button
      {...buttonProps}
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate(applicationId, { onError: showError })}
    />
  );

  if (isCardDeleted) {
    return { secondaryButton: !parentId && <RecordButton applicationId={applicationId} /> };
  }
  if (erasedAt) return { primaryButton: renderButton(edit, { label: t('delivery.refill') }) };
  return {
    primaryButton: renderButton(retry, { icon: 'refresh', label: t('delivery.retry') }),
    secondaryButton: renderButton(edit, { variant: 'secondary', label: t('delivery.edit') }),
  };
}

function FiledElsewhereRow({ delivery }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="checkmark-done"
          tone="green"
          title={t('followUp.filing.prompt')}
          description={t('followUp.filing.promptDescription')}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && <FilingSheet delivery={delivery} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function FailedStatus({ deliveryQuery }) {
  const { t } = useTranslation();
  const delivery = deliveryQuery.data;
  const { applicationId, parentId, pageCount, erasedAt, isCardDeleted } = delivery;
  const buttons = useFailureButtons(delivery);

  return (
    <StatusLayout deliveryQuery={deliveryQuery} {...buttons}>
      {erasedAt && !isCardDeleted && (
        <Notice tone="blue" icon="shield-checkmark" message={t('errors.delivery_packet_erased')} />
      )}
      <OtherFilingMethods delivery={delivery} />
      {!erasedAt && <PacketActions applicationId={applicationId} pageCount={pageCount} />}
      {!parentId && !isCardDeleted && <FiledElsewhereRow delivery={delivery} />}
    </StatusLayout>
  );
}
