import { formatShortDistrictName } from '@naranhi/domain';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { listDistricts } from '@/services/addressService';
import { PERSISTED_QUERY_OPTIONS } from '@/services/queryClient';

const DISTRICTS_STALE_TIME_MS = 86_400_000;

/** Returns the districts `query`, `findDistrict(regionCode)` and `getAreaName(regionCode)`. */
export function useAreas() {
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: ['areas'],
    queryFn: async () => (await listDistricts()).items,
    staleTime: DISTRICTS_STALE_TIME_MS,
    ...PERSISTED_QUERY_OPTIONS,
  });
  const findDistrict = (area) => query.data?.find(({ regionCode }) => regionCode === area);

  function getAreaName(area) {
    const district = findDistrict(area);
    if (district) return formatShortDistrictName(district);
    return query.isLoading ? '…' : t('areas.unavailable');
  }

  return { query, findDistrict, getAreaName };
}
