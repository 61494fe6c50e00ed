import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { NotificationSettings } from '@/app/push/NotificationSettings';
import { PushEffects } from '@/app/push/PushEffects';
import { PushPrompt } from '@/app/push/PushPrompt';
import { NotificationTypesProvider } from '@/contexts/NotificationTypesContext';
import { queryClient } from '@/services/queryClient';
import { clearCredentials } from '@/stores/authStore';
import { createMockAdapters } from '../support/adapters';
import { createMockPush } from '../support/adapters/push';
import { buildAccount } from '../support/fixtures';
import { findButton } from '../support/queries';
import { renderScreen } from '../support/renderScreen';

const NOTIFICATION_TYPES = {
  recordChanged: { role: 'family', getRoute: ({ targetId }) => ['Record', { targetId }] },
};

function Effects() {
  return (
    <NotificationTypesProvider value={NOTIFICATION_TYPES}>
      <PushEffects />
    </NotificationTypesProvider>
  );
}

function Prompt() {
  return <PushPrompt reason="match" />;
}

function renderWithPush(component, push = createMockPush(), handlers = {}) {
  return renderScreen(component, {
    adapters: { ...createMockAdapters(), push },
    handlers: { 'PUT /push-device': '', ...handlers },
  });
}

const listTokens = (api) => api.listRequests('PUT /push-device').map(({ body }) => body.token);

describe('PushEffects', () => {
  test('registers the token, and again after it changes', async () => {
    const { adapters, api } = await renderWithPush(Effects);
    await waitFor(() => expect(listTokens(api)).toHaveLength(1));

    await act(() => adapters.push.rotateDevice({ platform: 'android', token: 'token-2' }));

    await waitFor(() => expect(listTokens(api).slice(1)).toEqual(['token-2']));
  });

  test('opens the record of a tapped push', async () => {
    const { adapters, navigate } = await renderWithPush(Effects);

    await act(() =>
      adapters.push.openNotification({ id: 'n-1', type: 'recordChanged', targetId: 'record-1' }),
    );

    expect(navigate).toHaveBeenCalledWith('Record', { targetId: 'record-1' });
  });

  test('marks the inbox as stale when a push arrives', async () => {
    const { adapters } = await renderWithPush(Effects);
    queryClient.setQueryData(['notifications', 'list'], []);

    await act(() => adapters.push.receiveNotification());

    expect(queryClient.getQueryState(['notifications', 'list']).isInvalidated).toBe(true);
  });

  test('unregisters the token when the session ends', async () => {
    const { adapters } = await renderWithPush(Effects);

    await act(() => clearCredentials(adapters.secureStore));

    expect(adapters.push.unregister).toHaveBeenCalledTimes(1);
  });
});

describe('NotificationSettings', () => {
  test('turns notifyOn off', async () => {
    const { api, user } = await renderWithPush(NotificationSettings, undefined, {
      'PATCH /account': ({ body }) => buildAccount(body),
    });

    await user.press(screen.getByRole('switch'));

    expect(await screen.findByText('Updates still arrive in your inbox')).toBeOnTheScreen();
    expect(api.listRequests('PATCH /account')).toMatchObject([{ body: { notifyOn: false } }]);
  });

  test('restores the switch and shows the error when the save fails', async () => {
    const { user } = await renderWithPush(NotificationSettings);

    await user.press(screen.getByRole('switch'));

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByRole('switch')).toBeChecked();
  });

  test('registers the phone only after the user allows notifications', async () => {
    const { api, user } = await renderWithPush(
      NotificationSettings,
      createMockPush({ permission: 'requestable' }),
    );
    const allowButton = await findButton('Allow notifications');
    expect(listTokens(api)).toEqual([]);

    await user.press(allowButton);

    await waitFor(() => expect(listTokens(api)).toHaveLength(1));
  });

  test('rechecks a blocked permission on return from the system settings', async () => {
    const push = createMockPush({ permission: 'blocked' });
    const { adapters, user } = await renderWithPush(NotificationSettings, push);
    adapters.linking.openSettings.mockImplementation(() => {
      focusManager.setFocused(false);
      push.state.permission = 'granted';
    });

    await user.press(await findButton('Open phone settings'));
    await act(() => focusManager.setFocused(true));

    expect(await screen.findByText('Allowed on this phone.')).toBeOnTheScreen();
  });

  test('points to the inbox when the phone has no token', async () => {
    const getDevice = () => Promise.reject(new Error('SERVICE_NOT_AVAILABLE'));

    await renderWithPush(NotificationSettings, { ...createMockPush(), getDevice });

    expect(await screen.findByText(/Check your inbox/)).toBeOnTheScreen();
  });
});

describe('PushPrompt', () => {
  test.each([
    ['Allow notifications', 'granted'],
    ['Not now', 'requestable'],
  ])('"%s" hides it and leaves the permission %s', async (label, expectedPermission) => {
    const push = createMockPush({ permission: 'requestable' });
    const { user } = await renderWithPush(Prompt, push);

    await user.press(await findButton(label));

    await waitFor(() => expect(screen.queryByRole('button')).toBeNull());
    expect(push.state.permission).toBe(expectedPermission);
  });
});
