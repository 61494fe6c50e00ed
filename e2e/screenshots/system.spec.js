import { test } from '@playwright/test';
import { createUser } from '../support/api.js';
import { addMotherCard, getButton, openApp, tapTab } from '../support/app.js';
import { captureScreen } from '../support/capture.js';
import { crashApp } from '../support/crash.js';
import { setInitialPushState } from '../support/push.js';

async function openTab(page, { permission, role, tabName }) {
  await setInitialPushState(page, { permission });
  await openApp(page, await createUser(role));
  await tapTab(page, tabName);
}

for (const permission of ['requestable', 'blocked']) {
  test(`notification settings, ${permission}`, async ({ page }) => {
    await openTab(page, { permission, tabName: 'Settings' });
    const button = getButton(page, /^(Allow notifications|Open phone settings)$/);
    await captureScreen(page, `system/notifications-${permission}`, button);
  });
}

test('notification settings, turned off', async ({ page }) => {
  await openTab(page, { permission: 'granted', tabName: 'Settings' });
  await page.getByRole('switch', { name: 'Push notifications' }).click();
  await captureScreen(page, 'system/notifications-off');
});

test('push prompt', async ({ page }) => {
  await openTab(page, { permission: 'requestable', role: 'worker', tabName: 'Offers' });
  await getButton(page, 'Not now').waitFor();
  await captureScreen(page, 'system/push-prompt');
});

test('toast', async ({ page }) => {
  await openApp(page, await createUser());
  await addMotherCard(page);
  await page.getByTestId('toast').waitFor();
  await page.screenshot({ path: 'dev/screenshots/system/toast.en.png' });
});

test('crash', async ({ page }) => {
  await openApp(page, await createUser());
  await crashApp(page);
  await captureScreen(page, 'system/crash');
});
