import { formatShortDistrictName } from '@naranhi/domain';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/hooks/useAccount';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listDistricts } from '@/services/addressService';
import { getJobPost, listPartnerJobPosts } from '@/services/jobPostService';
import { getOffer, listOffers } from '@/services/offerService';
import { PERSISTED_QUERY_OPTIONS } from '@/services/queryClient';
import { getOwnResume } from '@/services/resumeService';

const DISTRICTS_STALE_TIME_MS = 86_400_000;

/** Returns the districts `query`, `findDistrict(regionCode)` and `getAreaName(regionCode)`. */
export function useAreas() {
  const query = useQuery({
    queryKey: ['areas'],
    queryFn: async () => (await listDistricts()).items,
    staleTime: DISTRICTS_STALE_TIME_MS,
    ...PERSISTED_QUERY_OPTIONS,
  });
  const findDistrict = (area) => query.data?.find(({ regionCode }) => regionCode === area);

  function getAreaName(area) {
    const district = findDistrict(area);
    return district ? formatShortDistrictName(district) : '…';
  }

  return { query, findDistrict, getAreaName };
}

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

export function useOffer(offerId) {
  const { role } = useAccount();
  return useQuery({ queryKey: ['offers', role, offerId], queryFn: () => getOffer(offerId) });
}
