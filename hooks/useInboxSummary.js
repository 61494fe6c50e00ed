import { useQuery } from '@tanstack/react-query';
import { listNotifications } from '@/services/notificationService';

/** `data` is the first page of the inbox, with `unreadCount`. */
export function useInboxSummary(queryOptions) {
  return useQuery({
    queryKey: ['notifications', 'summary'],
    queryFn: () => listNotifications(),
    ...queryOptions,
  });
}
