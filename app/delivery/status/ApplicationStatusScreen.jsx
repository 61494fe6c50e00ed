import { useTranslation } from 'react-i18next';
import { QueryPlaceholder, Screen } from '@/components';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { FollowUpStatus } from '../followUp/FollowUpStatus';
import { useDelivery } from '../useDelivery';
import { FailedStatus } from './FailedStatus';
import { FaxStatus } from './FaxStatus';

/** Shows an application, or a doctor's note that follows one. */
export function ApplicationStatusScreen({ route }) {
  const { t } = useTranslation();
  const deliveryQuery = useDelivery(route.params.applicationId);
  const delivery = deliveryQuery.data;
  useRefetchOnFocus(deliveryQuery);

  if (!delivery || deliveryQuery.error?.status === 404) {
    return (
      <Screen title={t('delivery.genericTitle')}>
        <QueryPlaceholder query={deliveryQuery} />
      </Screen>
    );
  }
  if (delivery.status === 'failed') return <FailedStatus deliveryQuery={deliveryQuery} />;
  if (delivery.status === 'sent' && !delivery.parentId) {
    return <FollowUpStatus deliveryQuery={deliveryQuery} />;
  }
  return <FaxStatus deliveryQuery={deliveryQuery} />;
}
