import { useQuery } from '@tanstack/react-query';
import { getCenter } from '@/services/centerService';

export function useCenter(centerId) {
  return useQuery({ queryKey: ['centers', centerId], queryFn: () => getCenter(centerId) });
}
