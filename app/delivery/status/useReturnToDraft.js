import { useNavigation } from '@react-navigation/native';
import { returnToDraft } from '@/services/deliveryService';
import { queryClient } from '@/services/queryClient';
import { useDeliveryMutation } from '../useDelivery';

export function getDraftRoute({ applicationId, parentId }) {
  return [parentId ? 'DoctorNote' : 'ApplicationForm', { applicationId }];
}

/** The form deletes the device's copy of a draft that the application list shows as sent. */
async function returnToDraftAndRefreshList(applicationId) {
  const delivery = await returnToDraft(applicationId);
  await queryClient.invalidateQueries({ queryKey: ['applications'] });
  return delivery;
}

/** `mutate(applicationId)` makes a queued or failed application a draft again, and opens it. */
export function useReturnToDraft() {
  const navigation = useNavigation();
  return useDeliveryMutation(returnToDraftAndRefreshList, (delivery) =>
    navigation.replace(...getDraftRoute(delivery)),
  );
}
