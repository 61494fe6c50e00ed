import * as Notifications from 'expo-notifications';
import { createPush } from '@/adapters/push';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const notification = { id: 'notification-1', type: 'applicationSent', targetId: 'application-1' };

const buildResponse = (data) => ({ notification: { request: { content: { data } } } });

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['requestable', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['requestable', { status: 'denied', granted: false, canAskAgain: true }],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
  ['blocked', { status: 'denied', granted: true, canAskAgain: true }],
])('the permission is %s for %j', async (expectedPermission, response) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createPush().getPermission()).toBe(expectedPermission);
});

test('returns the native device token', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'a1b2c3' });

  expect(await createPush().getDevice()).toEqual({ platform: 'ios', token: 'a1b2c3' });
});

test('reports the push that launched the app, and clears it', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse(notification));

  createPush().subscribeToOpens(listener);

  expect(listener).toHaveBeenCalledWith(notification);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a later tap only if the push names a notification', () => {
  const listener = jest.fn();
  createPush().subscribeToOpens(listener);
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  handleResponse(buildResponse(null));
  handleResponse(buildResponse(notification));

  expect(listener.mock.calls).toEqual([[notification]]);
});
