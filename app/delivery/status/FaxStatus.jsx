import { isDeliveryInProgress } from '@naranhi/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, Notice } from '@/components';
import { PacketActions } from '../../applications/packet/PacketActions';
import { PushPrompt } from '../../push/PushPrompt';
import { StatusLayout } from './StatusLayout';
import { Timeline } from './Timeline';
import { getDraftRoute, useReturnToDraft } from './useReturnToDraft';

/** Leads from a draft to its form, or from a delivered doctor's note to its application. */
function ContinueButton({ delivery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDraft = () => navigation.replace(...getDraftRoute(delivery));

  function openParent() {
    const { routes, index } = navigation.getState();
    const isParentBelow = routes[index - 1]?.params?.applicationId === delivery.parentId;
    if (isParentBelow) navigation.goBack();
    else navigation.replace('ApplicationStatus', { applicationId: delivery.parentId });
  }

  return delivery.status === 'draft' ? (
    <Button label={t('delivery.resumeDraft')} onPress={openDraft} />
  ) : (
    <Button label={t('delivery.viewParent')} onPress={openParent} />
  );
}

/** A fax on its way, a delivered doctor's note, or a fax that has returned to a draft. */
export function FaxStatus({ deliveryQuery }) {
  const { t } = useTranslation();
  const cancellation = useReturnToDraft();
  const [isConfirming, setIsConfirming] = useState(false);
  const delivery = deliveryQuery.data;
  const { applicationId, parentId, status, pageCount, erasedAt, isCardDeleted } = delivery;
  const isInProgress = isDeliveryInProgress(delivery);

  const cancelButton = (
    <Button
      variant="secondary"
      label={t('delivery.cancel.action')}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <StatusLayout
      deliveryQuery={deliveryQuery}
      primaryButton={!isInProgress && <ContinueButton delivery={delivery} />}
      secondaryButton={status === 'queued' && !isCardDeleted && cancelButton}
    >
      {isInProgress && <Notice icon="notifications-outline" message={t('delivery.leaveHint')} />}
      {isInProgress && <PushPrompt reason="application" />}
      {isInProgress && !parentId && <Timeline delivery={delivery} />}
      {status !== 'draft' && !erasedAt && (
        <PacketActions applicationId={applicationId} pageCount={pageCount} />
      )}
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming && status !== 'draft'}
        title={t('delivery.cancel.title')}
        message={t('delivery.cancel.message')}
        confirmLabel={t('delivery.cancel.confirm')}
        cancelLabel={t('delivery.cancel.keep')}
        isLoading={cancellation.isPending}
        error={cancellation.error}
        onConfirm={() => cancellation.mutate(applicationId)}
        onClose={() => setIsConfirming(false)}
      />
    </StatusLayout>
  );
}
