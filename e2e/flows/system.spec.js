import { expect, test } from '@playwright/test';
import { createCard, createUser } from '../support/api.js';
import { addMotherCard, getButton, getText, openApp, tapButton } from '../support/app.js';
import { crashApp } from '../support/crash.js';
import { createSentApplication } from '../support/delivery.js';
import { setInitialPushState } from '../support/push.js';

test('a push that launches the app opens its record and marks it as read', async ({ page }) => {
  const { user } = await createSentApplication();
  const getInbox = () => user.sendRequest('GET', '/notifications');
  const [{ id, type, targetId }] = (await getInbox()).items;
  await setInitialPushState(page, { launchNotification: { id, type, targetId } });

  await openApp(page, user);

  await expect(page.getByRole('heading', { name: 'Your fax was delivered' })).toBeVisible();
  await expect.poll(getInbox).toMatchObject({ unreadCount: 0 });
});

test('after a render error, Start again returns to Home, still signed in', async ({ page }) => {
  const user = await createUser();
  await createCard(user);
  await openApp(page, user);
  await crashApp(page);

  await tapButton(page, 'Start again');

  await expect(getText(page, '김순자').first()).toBeVisible();
});

test('a render error reaches the crash reporter', async ({ page }) => {
  await openApp(page, await createUser());
  const reportPromise = page.waitForEvent('console', (message) =>
    message.text().startsWith('Crash report'),
  );

  await crashApp(page);

  expect((await reportPromise).text()).toContain('TypeError');
});

test('the app follows a change of the system language when it returns', async ({ page }) => {
  await openApp(page, await createUser());
  await getButton(page, 'Add a family card').waitFor();

  await page.evaluate(() => {
    Object.defineProperty(navigator, 'languages', { value: ['ko-KR'] });
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await expect(page.getByRole('tab', { name: '설정' })).toBeVisible();
});

test('a toast stays above the tab bar', async ({ page }) => {
  await openApp(page, await createUser());

  await addMotherCard(page);

  await expect(async () => {
    const { y: tabBarTop } = await page.getByRole('tablist').boundingBox();
    const toastBox = await page.getByTestId('toast').boundingBox();
    expect(toastBox.y + toastBox.height).toBeLessThanOrEqual(tabBarTop);
  }).toPass({ timeout: 20_000 });
});
