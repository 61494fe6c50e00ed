import { isDeliveryInProgress } from '@naranhi/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getDelivery } from '@/services/deliveryService';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '@/services/queryClient';

const POLL_INTERVAL_MS = 2000;
const UNCONFIRMED_POLL_INTERVAL_MS = 20_000;

const getQueryKey = (applicationId) => ['deliveries', applicationId];

function invalidateDependentQueries() {
  for (const resource of ['applications', 'followUps', 'notifications']) {
    queryClient.invalidateQueries({ queryKey: [resource] });
  }
}

function getPollInterval(delivery) {
  if (!delivery || !isDeliveryInProgress(delivery)) return false;
  return delivery.confirmationDeadline ? UNCONFIRMED_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
}

/** Polls until the fax is sent or has failed. */
export function useDelivery(applicationId) {
  const query = useQuery({
    queryKey: getQueryKey(applicationId),
    queryFn: () => getDelivery(applicationId),
    refetchInterval: ({ state }) => getPollInterval(state.data),
    ...PERSISTED_QUERY_OPTIONS,
  });
  const status = query.data?.status;

  useEffect(() => {
    if (status) invalidateDependentQueries();
  }, [status]);

  return query;
}

/**
 * A mutation whose `mutationFn` resolves to the changed delivery. `onChanged(delivery)` runs even if
 * the new status has unmounted the calling component.
 */
export function useDeliveryMutation(mutationFn, onChanged) {
  return useMutation({
    mutationFn,
    async onSuccess(delivery) {
      const queryKey = getQueryKey(delivery.applicationId);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, delivery);
      invalidateDependentQueries();
      onChanged?.(delivery);
    },
    // After a timeout or a conflict, the status on the server can differ from the one shown.
    onError() {
      queryClient.invalidateQueries({ queryKey: ['deliveries'] });
      invalidateDependentQueries();
    },
  });
}
