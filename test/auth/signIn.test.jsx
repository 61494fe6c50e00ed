import { screen, waitFor } from '@testing-library/react-native';
import { CodeScreen } from '@/app/auth/CodeScreen';
import { ConsentScreen } from '@/app/auth/ConsentScreen';
import { RoleScreen } from '@/app/auth/RoleScreen';
import { WelcomeScreen } from '@/app/auth/WelcomeScreen';
import { initializeApp } from '@/app/initializeApp';
import { storeCredentials, useAuthStore } from '@/stores/authStore';
import { createMockAdapters } from '../support/adapters';
import { buildAccount } from '../support/fixtures';
import { respondWithError } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

const credentials = { token: 'token-2', account: buildAccount() };

function renderCodeScreen(verifyHandler) {
  return renderScreen(CodeScreen, {
    account: null,
    params: { phone: '01023456789' },
    handlers: { 'POST /auth/verify': verifyHandler },
  });
}

test('requests a code for the normalized phone number', async () => {
  const { navigate, user } = await renderScreen(WelcomeScreen, {
    account: null,
    handlers: { 'POST /auth/code': {} },
  });

  await user.paste(screen.getByLabelText('Mobile number'), '+82 10-2345-6789');
  await user.press(screen.getByRole('button', { name: 'Send code' }));

  await waitFor(() =>
    expect(navigate).toHaveBeenCalledWith('SignInCode', { phone: '01023456789' }),
  );
});

test('shows an inline error for an incomplete phone number', async () => {
  const { user } = await renderScreen(WelcomeScreen, { account: null });

  await user.paste(screen.getByLabelText('Mobile number'), '0101234123');
  await user.press(screen.getByRole('button', { name: 'Send code' }));

  expect(await screen.findByText(/Check the mobile number/)).toBeOnTheScreen();
});

test('verifies the code inside a pasted message', async () => {
  const { api, user } = await renderCodeScreen(respondWithError(400, 'code_incorrect'));

  await user.paste(
    screen.getByLabelText('6-digit code'),
    '[나란히] 인증번호 482913\n5분 안에 입력해 주세요.',
  );

  await screen.findByText(/That code doesn't match/);
  expect(api.listRequests('POST').map(({ body }) => body.code)).toEqual(['482913']);
});

test('stores the token in the secure store and in no file', async () => {
  const { adapters, user } = await renderCodeScreen(credentials);

  await user.paste(screen.getByLabelText('6-digit code'), '482913');

  await waitFor(() => expect(adapters.secureStore.items.get('sessionToken')).toBe('token-2'));
  expect([...adapters.storage.files.values()].join()).not.toContain('token-2');
});

test('offers every role except operator', async () => {
  await renderScreen(RoleScreen, { account: buildAccount({ role: null }) });

  expect(screen.getAllByRole('radio')).toHaveLength(3);
  expect(screen.queryByText('Operator')).toBeNull();
});

test('adopts an operator role that was granted during sign-up', async () => {
  await renderScreen(RoleScreen, {
    account: buildAccount({ role: null }),
    handlers: { 'GET /account': buildAccount({ role: 'operator' }) },
  });

  await waitFor(() => expect(useAuthStore.getState().account.role).toBe('operator'));
});

test('requires a separate consent for health data', async () => {
  const { api, user } = await renderScreen(ConsentScreen, {
    account: buildAccount({ role: null }),
    params: { role: 'family' },
  });

  await user.press(screen.getByRole('checkbox', { name: /personal data/ }));
  await user.press(screen.getByRole('button', { name: 'Agree and start' }));

  expect(await screen.findByText('Your consent is needed to continue.')).toBeOnTheScreen();
  expect(api.listRequests('PATCH')).toEqual([]);
});

test('clears a token that outlived a reinstall', async () => {
  const adapters = createMockAdapters();
  adapters.secureStore.items.set('sessionToken', 'old-token');

  await initializeApp(adapters);

  expect(adapters.secureStore.items.size).toBe(0);
  expect(useAuthStore.getState().account).toBeNull();
});

test('starts signed out when the secure store throws', async () => {
  const adapters = createMockAdapters();
  await initializeApp(adapters);
  await storeCredentials(adapters.secureStore, credentials);
  adapters.secureStore.getItem.mockRejectedValue(new Error('Could not decrypt the value'));

  await initializeApp(adapters);

  expect(useAuthStore.getState()).toMatchObject({ token: null, account: null });
});
