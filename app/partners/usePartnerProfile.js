import { useQuery } from '@tanstack/react-query';
import { getPartnerProfile } from '@/services/partnerService';

export function usePartnerProfile() {
  return useQuery({ queryKey: ['partner', 'profile'], queryFn: getPartnerProfile });
}
