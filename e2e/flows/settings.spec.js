import { expect, test } from '@playwright/test';
import { createCard, createUser } from '../support/api.js';
import {
  getButton,
  getInput,
  getText,
  openApp,
  tapButton,
  tapRadio,
  tapTab,
} from '../support/app.js';

const readDeviceData = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

async function openSettingsWithCachedCard(page) {
  const user = await createUser();
  await createCard(user);
  await openApp(page, user);
  await expect.poll(() => readDeviceData(page)).toContain('김순자');
  await tapTab(page, 'Settings');
  return user;
}

async function expectEndedSession(page, user) {
  await expect(getInput(page, 'Mobile number')).toBeVisible();
  await expect(user.sendRequest('GET', '/account')).rejects.toThrow('401');
  expect(await readDeviceData(page)).not.toMatch(
    new RegExp(`김순자|${user.account.id}|${user.token}`),
  );
}

test('the text size applies at once and survives a restart', async ({ page }) => {
  await openApp(page, await createUser());
  await tapTab(page, 'Settings');

  await tapRadio(page, 'Largest');
  await expect(getText(page, 'Text appears at this size')).toHaveCSS('font-size', '27px');
  await page.reload();

  await expect(getText(page, 'Add a family card')).toHaveCSS('font-size', '27px');
});

test('a care worker switches to the family role', async ({ page }) => {
  await openApp(page, await createUser('worker'));
  await tapButton(page, 'My account');

  await tapRadio(page, 'Family');
  await tapButton(page, 'Switch to this role');

  await expect(getButton(page, 'Add a family card')).toBeVisible();
});

test('signing out revokes the token and clears the device', async ({ page }) => {
  const user = await openSettingsWithCachedCard(page);

  await tapButton(page, 'Sign out');
  await tapButton(page.getByRole('dialog'), 'Sign out');

  await expectEndedSession(page, user);
});

test('deleting the account returns to sign-in and clears the device', async ({ page }) => {
  const user = await openSettingsWithCachedCard(page);
  await tapButton(page, 'Delete account');
  await getText(page, 'Before you delete your account').waitFor();

  await tapButton(page, 'Delete account');
  await tapButton(page, 'Delete everything');

  await expectEndedSession(page, user);
});
