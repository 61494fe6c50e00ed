import { formatPhone } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { useCenter } from '@/hooks/useCenter';
import { RecordScreen } from '../shared';
import { ClaimForm } from './ClaimForm';

/** Claims the listed center `centerId`. A `previousClaim` fills in the contact details. */
export function CenterClaimScreen({ route }) {
  const { centerId, previousClaim } = route.params;
  const { t } = useTranslation();
  const query = useCenter(centerId);
  const title = t('claims.formTitle');
  if (!query.data) return <RecordScreen title={title} query={query} />;

  const defaultValues = {
    centerId,
    contactName: previousClaim?.contactName ?? '',
    centerPhone: formatPhone(previousClaim?.centerPhone ?? query.data.phone ?? ''),
  };
  return <ClaimForm title={title} center={query.data} defaultValues={defaultValues} />;
}
