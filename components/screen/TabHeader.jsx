import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useInboxSummary } from '@/hooks/useInboxSummary';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

export function TabHeader({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inboxQuery = useInboxSummary();
  useRefetchOnFocus(inboxQuery);
  const unreadCount = inboxQuery.data?.unreadCount ?? 0;

  return (
    <View className="flex-row items-center gap-2 px-5 pb-2 pt-3">
      <Text variant="title" role="heading" className="flex-1">
        {title}
      </Text>
      <IconButton
        icon="notifications-outline"
        label={
          unreadCount > 0
            ? t('notifications.titleWithUnread', { unreadCount })
            : t('notifications.title')
        }
        onPress={() => navigation.navigate('Notifications')}
      >
        {unreadCount > 0 && (
          <View className="absolute right-2 top-2 h-3.5 w-3.5 rounded-full border-2 border-white bg-rose-500" />
        )}
      </IconButton>
      <IconButton
        icon="person-outline"
        label={t('profile.title')}
        onPress={() => navigation.navigate('Profile')}
      />
    </View>
  );
}
