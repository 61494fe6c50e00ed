import { formatPhone } from '@naranhi/domain';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { searchAddresses } from '@/services/addressService';
import { RecordScreen } from '../shared';
import { ClaimForm } from './ClaimForm';

const EMPTY_REGISTRATION = {
  name: '',
  institutionCode: '',
  address: null,
  types: [],
  contactName: '',
  centerPhone: '',
};

/** Returns the AddressField value of `address`, or null unless it names one neighborhood. */
async function resolveAddress(address) {
  const { items } = await searchAddresses(address);
  const candidates = items.filter((item) => item.address === address && item.neighborhood);
  if (candidates.length !== 1) return null;
  const [{ regionCode, lat, lng }] = candidates;
  return { address, regionCode, lat, lng };
}

function PrefilledRegistration({ title, claim }) {
  const { name, address, types } = claim.center;
  const query = useQuery({
    queryKey: ['claimAddress', address],
    queryFn: async () => ({ address: await resolveAddress(address) }),
  });
  if (!query.data) return <RecordScreen title={title} query={query} />;

  const defaultValues = {
    name,
    institutionCode: claim.institutionCode,
    address: query.data.address,
    types,
    contactName: claim.contactName,
    centerPhone: formatPhone(claim.centerPhone),
  };
  return <ClaimForm title={title} defaultValues={defaultValues} />;
}

/** Registers a center that is not listed, starting from a `previousClaim` or a searched `name`. */
export function CenterRegistrationScreen({ route }) {
  const { previousClaim, name } = route.params;
  const { t } = useTranslation();
  const title = t('claims.registerCenter');
  if (previousClaim) return <PrefilledRegistration title={title} claim={previousClaim} />;
  return <ClaimForm title={title} defaultValues={{ ...EMPTY_REGISTRATION, name }} />;
}
