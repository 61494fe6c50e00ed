import { useTranslation } from 'react-i18next';
import { Button } from '@/components';
import { useToast } from '@/contexts/ToastContext';
import { retryDelivery } from '@/services/deliveryService';
import { PacketActions } from '../../applications/packet/PacketActions';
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

export function FailedStatus({ deliveryQuery }) {
  const delivery = deliveryQuery.data;
  const { applicationId, pageCount, erasedAt } = delivery;
  const buttons = useFailureButtons(delivery);

  return (
    <StatusLayout deliveryQuery={deliveryQuery} {...buttons}>
      <OtherFilingMethods delivery={delivery} />
      {!erasedAt && <PacketActions applicationId={applicationId} pageCount={pageCount} />}
    </StatusLayout>
  );
}
