import * as Notifications from 'expo-notifications';

// Equals `defaultChannel` in app.config.js, the channel that FCM posts to.
const ANDROID_CHANNEL_ID = 'default';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

// `status` is read because Android reports `granted: true` while notifications are turned off.
function toPermission({ status, granted, canAskAgain }) {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'requestable' : 'blocked';
}

function toDevice({ type, data }) {
  return { platform: type, token: data };
}

function createUnsubscriber(subscription) {
  return () => subscription.remove();
}

/** Calls `listener({ id, type, targetId })` once per tapped push, also if it launched the app. */
function subscribeToOpens(listener) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    const { id, type, targetId } = response.notification.request.content.data ?? {};
    if (id) listener({ id, type, targetId });
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return createUnsubscriber(Notifications.addNotificationResponseReceivedListener(handleResponse));
}

export function createPush() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    /** Resolves to `granted`, `requestable`, or `blocked` if only the system settings can grant it. */
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),

    /** Android shows `name` in its settings, and asks for the permission only if a channel exists. */
    createChannel: (name) =>
      Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      }),

    /** Resolves to the platform and its native FCM or APNs token. */
    getDevice: async () => toDevice(await Notifications.getDevicePushTokenAsync()),

    subscribeToDevice: (listener) =>
      createUnsubscriber(Notifications.addPushTokenListener((token) => listener(toDevice(token)))),
    subscribeToArrivals: (listener) =>
      createUnsubscriber(Notifications.addNotificationReceivedListener(() => listener())),
    subscribeToOpens,

    /** Removes the shown notifications and invalidates the token. It never rejects. */
    unregister: () =>
      Promise.allSettled([
        Notifications.dismissAllNotificationsAsync(),
        Notifications.unregisterForNotificationsAsync(),
      ]),
  };
}
