import { test } from '@playwright/test';
import { createUser } from '../support/api.js';
import { openApp, tapButton } from '../support/app.js';
import { captureQueryStates, captureScreen } from '../support/capture.js';
import { createSentApplication } from '../support/delivery.js';

test('inbox', async ({ page }) => {
  const { user, applicationId } = await createSentApplication();
  const createdAt = new Date().toISOString();
  const items = ['matchAccepted', 'applicationSent', 'applicationFailed'].map((type, index) => ({
    id: type,
    type,
    targetId: applicationId,
    params: {},
    createdAt,
    readAt: index === 2 ? createdAt : null,
  }));
  await page.route('**/notifications', (route) =>
    route.fulfill({ json: { items, nextCursor: null, unreadCount: 2 } }),
  );
  await openApp(page, user);
  await tapButton(page, 'Notifications, 2 unread');
  await captureScreen(page, 'notifications/inbox');
});

test('empty inbox', async ({ page }) => {
  await openApp(page, await createUser());
  await tapButton(page, 'Notifications');
  await captureScreen(page, 'notifications/inbox-empty');
  await captureQueryStates(page, 'notifications/inbox');
});
