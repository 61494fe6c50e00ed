import { useNavigation } from '@react-navigation/native';
import { returnToDraft } from '@/services/deliveryService';
import { useDeliveryMutation } from '../useDelivery';

export function getDraftRoute({ applicationId, parentId }) {
  return [parentId ? 'DoctorNote' : 'ApplicationForm', { applicationId }];
}

/** `mutate(applicationId)` makes a queued or failed application a draft again, and opens it. */
export function useReturnToDraft() {
  const navigation = useNavigation();
  return useDeliveryMutation(returnToDraft, (delivery) =>
    navigation.replace(...getDraftRoute(delivery)),
  );
}
