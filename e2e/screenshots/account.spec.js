import { test } from '@playwright/test';
import { generatePhone } from '../../server/dev/fixtures/users.js';
import { createUser } from '../support/api.js';
import { getInput, navigateTo, openApp, signIn, tapButton, tapTab } from '../support/app.js';
import { captureScreen } from '../support/capture.js';

test('sign-in', async ({ page }) => {
  await openApp(page);
  await getInput(page, 'Mobile number').waitFor();
  await captureScreen(page, 'auth/welcome');

  await getInput(page, 'Mobile number').fill(generatePhone());
  await tapButton(page, 'Send code');
  await getInput(page, '6-digit code').waitFor();
  await captureScreen(page, 'auth/code');
  await getInput(page, '6-digit code').fill('123');
  await tapButton(page, 'Confirm');
  await captureScreen(page, 'auth/code-invalid');

  await tapButton(page, 'Back');
  await signIn(page, generatePhone());
  await page.getByRole('radio', { name: 'Family' }).waitFor();
  await captureScreen(page, 'auth/role');

  await tapButton(page, 'Next');
  await captureScreen(page, 'auth/consent');
});

test('settings', async ({ page }) => {
  await openApp(page, await createUser());
  await tapTab(page, 'Settings');
  await captureScreen(page, 'settings/settings');

  await tapButton(page, 'Sign out');
  await captureScreen(page, 'settings/sign-out');
  await tapButton(page, 'Cancel');

  const namesByRoute = {
    Profile: 'profile',
    Privacy: 'privacy',
    Credits: 'credits',
    DeleteAccount: 'delete-account',
  };
  for (const [routeName, name] of Object.entries(namesByRoute)) {
    await navigateTo(page, routeName);
    await captureScreen(page, `settings/${name}`);
  }
  await tapButton(page, 'Delete account');
  await captureScreen(page, 'settings/delete-account-confirm');
});

test('offline sign-out', async ({ page, context }) => {
  await openApp(page, await createUser());
  await tapTab(page, 'Settings');
  await context.setOffline(true);
  await tapButton(page, 'Sign out');
  await tapButton(page.getByRole('dialog'), 'Sign out');
  await page.getByRole('button', { name: 'Sign out on this phone only' }).waitFor();
  await captureScreen(page, 'settings/sign-out-offline');
});

test('operator data', async ({ page }) => {
  await openApp(page, await createUser('operator'));
  await tapTab(page, 'Data');
  await captureScreen(page, 'settings/operator-data');
});
