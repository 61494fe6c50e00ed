import { sendApplication } from '@/services/deliveryService';
import { useDeliveryMutation } from './useDelivery';

/** `mutate({ applicationId, packetId })` queues the fax. Offline, it fails and is not repeated. */
export function useSendApplication() {
  return useDeliveryMutation(sendApplication);
}
