import { useMutation, useQuery } from '@tanstack/react-query';
import { useAdapters } from '@/contexts/AdaptersContext';
import { queryClient } from '@/services/queryClient';

const QUERY_KEY = ['push', 'permission'];

/** `permission` is read again whenever the app returns, as it does from the system settings. */
export function usePushPermission() {
  const { push } = useAdapters();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (newPermission) => queryClient.setQueryData(QUERY_KEY, newPermission),
  });
  return { permission, requestPermission };
}
