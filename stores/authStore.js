import { queryClient } from '@/services/queryClient';
import { createDeviceStore } from './deviceStore';

const TOKEN_KEY = 'sessionToken';

/** Holds `account`, which is persisted, and `token`, which is persisted in the secure store only. */
export const useAuthStore = createDeviceStore({
  name: 'auth',
  version: 1,
  initialState: { account: null },
});

export async function storeCredentials(secureStore, { token, account }) {
  await secureStore.setItem(TOKEN_KEY, token);
  queryClient.clear();
  useAuthStore.setState({ token, account });
}

/** Returns to sign-in. The account's files stay on the device. */
export async function clearCredentials(secureStore) {
  useAuthStore.setState({ token: null, account: null });
  // A token that cannot be removed is never used again, because `account` is gone.
  await secureStore.removeItem(TOKEN_KEY).catch(() => {});
}

/** The iOS keychain outlives a reinstall, so a token counts only together with a stored account. */
export async function restoreCredentials(secureStore) {
  const token = await secureStore.getItem(TOKEN_KEY).catch(() => null);
  if (token && useAuthStore.getState().account) useAuthStore.setState({ token });
  else await clearCredentials(secureStore);
}

/** Ignores a response that arrives after its account has signed out. */
export function replaceAccount(account) {
  if (useAuthStore.getState().account?.id === account.id) useAuthStore.setState({ account });
}
