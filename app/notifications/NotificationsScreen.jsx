import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Card, EmptyState, ListRow, ListScreen, Text } from '@/components';
import { useNotificationTypes } from '@/contexts/NotificationTypesContext';
import { useToast } from '@/contexts/ToastContext';
import { useAccount } from '@/hooks/useAccount';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { formatDateTime } from '@/locales/format';
import { listNotifications, markAllNotificationsRead } from '@/services/notificationService';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '@/services/queryClient';
import { useOpenNotification } from './useOpenNotification';

function NotificationItem({ notification, onPress }) {
  const { t } = useTranslation();
  const { type, targetId, params, createdAt, readAt } = notification;
  const account = useAccount();
  // A newer server can send a type that this release does not know.
  const { icon = 'notifications', tone, role, Subject } = useNotificationTypes()[type] ?? {};
  const getText = (key) =>
    t([`notificationTypes.${type}.${key}`, `notificationTypes.unknown.${key}`], params);

  return (
    <Card spacing="rows">
      <ListRow
        icon={icon}
        tone={readAt ? 'gray' : tone}
        title={getText('title')}
        description={getText('body')}
        onPress={onPress}
      >
        <View className="flex-row flex-wrap items-center gap-2">
          {Subject && role === account.role && <Subject targetId={targetId} />}
          {!readAt && <Badge tone="rose" label={t('notifications.unread')} />}
          <Text variant="caption" color="gray">
            {formatDateTime(createdAt)}
          </Text>
        </View>
      </ListRow>
    </Card>
  );
}

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const openNotification = useOpenNotification();
  const query = usePagedQuery({
    queryKey: ['notifications', 'list'],
    fetchPage: listNotifications,
    staleTime: 0,
    ...PERSISTED_QUERY_OPTIONS,
  });
  const markAllRead = useMutation({
    mutationFn: markAllNotificationsRead,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['notifications'] }),
    onError: showError,
  });
  const hasUnread = query.data?.some(({ readAt }) => !readAt);

  return (
    <ListScreen
      title={t('notifications.title')}
      query={query}
      renderItem={(notification) => (
        <NotificationItem
          notification={notification}
          onPress={() => openNotification(notification)}
        />
      )}
      emptyState={
        <EmptyState
          title={t('notifications.emptyTitle')}
          description={t('notifications.emptyDescription')}
          action={{ variant: 'secondary', label: t('states.goBack'), onPress: navigation.goBack }}
        />
      }
      footer={
        hasUnread && (
          <Button
            variant="secondary"
            icon="checkmark-done"
            label={t('notifications.markAllRead')}
            isLoading={markAllRead.isPending}
            onPress={markAllRead.mutate}
          />
        )
      }
    />
  );
}
