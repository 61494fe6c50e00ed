import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listCenterPoints, searchCenters } from '@/services/centerService';

/** `search` holds the filters, and `lat` and `lng` if there is an origin. */
export function useCenterSearch(search) {
  return usePagedQuery({
    queryKey: ['centers', 'search', search],
    fetchPage: (cursor) => searchCenters({ ...search, cursor }),
    enabled: 'lat' in search || Boolean(search.name),
  });
}

export function useCenterPoints(search) {
  return useQuery({
    queryKey: ['centers', 'points', search],
    queryFn: () => listCenterPoints(search),
    enabled: 'lat' in search,
    // Holds the map's zoom until the next points arrive.
    placeholderData: keepPreviousData,
  });
}
