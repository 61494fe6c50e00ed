import { screen, waitFor } from '@testing-library/react-native';
import { CreditsScreen } from '@/app/settings/CreditsScreen';
import { DeleteAccountScreen } from '@/app/settings/DeleteAccountScreen';
import { ProfileScreen } from '@/app/settings/ProfileScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { createMockAdapters } from '../support/adapters';
import { buildAccount } from '../support/fixtures';
import { writeOutboxEntries } from '../support/outbox';
import { renderScreen } from '../support/renderScreen';

test('switches the language at once', async () => {
  const { user } = await renderScreen(SettingsScreen);

  await user.press(screen.getByRole('radio', { name: '한국어' }));

  expect(await screen.findByText('글자 크기')).toBeOnTheScreen();
});

test('warns about unsynced work before signing out', async () => {
  const adapters = createMockAdapters();
  writeOutboxEntries(adapters, [{ id: 'card-1' }]);
  const { user } = await renderScreen(ProfileScreen, { adapters });

  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(screen.getByText('1 item is only on this phone')).toBeOnTheScreen();
});

test('signs out on the device alone after the server was unreachable', async () => {
  const { adapters, user } = await renderScreen(ProfileScreen);
  await user.press(screen.getByRole('button', { name: 'Sign out' }));
  await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  await user.press(await screen.findByRole('button', { name: 'Sign out on this phone only' }));

  await waitFor(() => expect(adapters.secureStore.items.size).toBe(0));
});

test('stays signed in when account deletion fails', async () => {
  const { adapters, user } = await renderScreen(DeleteAccountScreen);

  await user.press(screen.getByRole('button', { name: 'Delete account' }));
  await user.press(screen.getByRole('button', { name: 'Delete everything' }));

  await screen.findByText(/You're offline/);
  expect(adapters.secureStore.items.get('sessionToken')).toBe('token-1');
});

test('offers an operator no role switch', async () => {
  await renderScreen(ProfileScreen, { account: buildAccount({ role: 'operator' }) });

  expect(screen.getByText('Operator')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('credits the boundary data with its license', async () => {
  await renderScreen(CreditsScreen);

  expect(screen.getByText(/admdongkor \(CC BY 4\.0\)/)).toBeOnTheScreen();
});
