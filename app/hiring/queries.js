import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/hooks/useAccount';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { getJobPost, listPartnerJobPosts } from '@/services/jobPostService';
import { getOffer, listOffers } from '@/services/offerService';
import { PERSISTED_QUERY_OPTIONS } from '@/services/queryClient';
import { getOwnResume } from '@/services/resumeService';

export function useJobPost(jobPostId) {
  return useQuery({
    queryKey: ['jobPosts', jobPostId],
    queryFn: () => getJobPost(jobPostId),
    enabled: Boolean(jobPostId),
  });
}

export function usePartnerJobPosts(status) {
  return usePagedQuery({
    queryKey: ['jobPosts', 'partner', status],
    fetchPage: (cursor) => listPartnerJobPosts({ status, cursor }),
  });
}

/** `data` is `{ resume }`, where `resume` is null until the worker writes one. */
export function useOwnResume() {
  return useQuery({
    queryKey: ['resumes', 'own'],
    queryFn: getOwnResume,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

/** Returns the offers that a center sent or a care worker received, depending on the role. */
export function useOffers(filters = {}) {
  const { role } = useAccount();
  return usePagedQuery({
    queryKey: ['offers', role, filters],
    fetchPage: (cursor) => listOffers({ ...filters, cursor }),
  });
}

/** Returns the center's latest offers to `workerId`, or an empty array while they load. */
export function useWorkerOffers(workerId) {
  const query = useOffers({ workerId });
  useRefetchOnFocus(query);
  return query.data ?? [];
}

export function useOffer(offerId) {
  const { role } = useAccount();
  return useQuery({ queryKey: ['offers', role, offerId], queryFn: () => getOffer(offerId) });
}
