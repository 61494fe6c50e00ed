import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useNotificationTypes } from '@/contexts/NotificationTypesContext';
import { useToast } from '@/contexts/ToastContext';
import { useAccount } from '@/hooks/useAccount';
import { i18n } from '@/locales/i18n';
import { markNotificationRead } from '@/services/notificationService';
import { queryClient } from '@/services/queryClient';

/** Returns `openNotification({ id, type, targetId })`, which marks it as read and opens its record. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const notificationTypes = useNotificationTypes();
  const { role } = useAccount();
  const { showError } = useToast();
  const { mutate: markRead } = useMutation({
    mutationFn: markNotificationRead,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['notifications'] }),
  });

  return useCallback(
    (notification) => {
      const type = notificationTypes[notification.type];
      if (type && type.role !== role) {
        showError({ code: 'role_switch_required', params: { role: i18n.t(`roles.${type.role}`) } });
        return;
      }
      markRead(notification.id);
      if (type) navigation.navigate(...type.getRoute(notification));
    },
    [markRead, navigation, notificationTypes, role, showError],
  );
}
