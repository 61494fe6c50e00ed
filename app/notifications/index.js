import { InboxEffects } from './InboxEffects';
import { NotificationsScreen } from './NotificationsScreen';

export const notificationsFeature = {
  screens: { Notifications: NotificationsScreen },
  SessionEffects: InboxEffects,
};
