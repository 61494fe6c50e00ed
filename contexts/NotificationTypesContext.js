import { createRequiredContext } from './createRequiredContext';

/** Holds the `notificationTypes` of every feature. */
export const [NotificationTypesProvider, useNotificationTypes] = createRequiredContext(
  'NotificationTypesProvider',
);
