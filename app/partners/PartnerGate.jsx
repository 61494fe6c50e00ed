import { useQuery } from '@tanstack/react-query';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { getOwnClaim } from '@/services/partnerService';
import { PERSISTED_QUERY_OPTIONS } from '@/services/queryClient';
import { RecordScreen } from '../shared';
import { ClaimStatus } from './ClaimStatus';
import { PartnerInvitation } from './PartnerInvitation';

/** Renders `children` for an approved partner, and otherwise the state of the account's claim. */
export function PartnerGate({ title, children }) {
  const query = useQuery({
    queryKey: ['partner', 'claim'],
    queryFn: getOwnClaim,
    ...PERSISTED_QUERY_OPTIONS,
  });
  useRefetchOnFocus(query);

  if (query.data?.claim?.status === 'approved') return children;
  return (
    <RecordScreen title={title} query={query}>
      {({ claim }) => (claim ? <ClaimStatus claim={claim} /> : <PartnerInvitation />)}
    </RecordScreen>
  );
}
