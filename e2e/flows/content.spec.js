import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { buildArticleFields, buildEventFields } from '../../server/dev/fixtures/content.js';
import { test } from '../support/twoDevices.js';
import { API_URL } from '../support/urls.js';
import { createUser } from '../support/api.js';
import {
  getInput,
  getText,
  navigateTo,
  openApp,
  tapButton,
  tapRadio,
  tapTab,
  waitForStoredText,
} from '../support/app.js';

test('an operator publishes an article, and a family reads its markup as text', async ({
  page,
  otherPage: familyPage,
}) => {
  await openApp(page, await createUser('operator'));
  await tapTab(page, 'Content');
  await tapButton(page, 'Write an article');
  await tapButton(page, /Category/);
  await tapRadio(page, 'Food');
  await getInput(page, 'Title').fill('동지 팥죽');
  await getInput(page, 'Body').fill('# 재료\n<script>document.title = 1</script>');
  await tapButton(page, 'Publish');
  await getText(page, 'Published.').waitFor();

  await openApp(familyPage, await createUser());
  await tapButton(familyPage, 'Articles');
  await tapButton(familyPage, /동지 팥죽/);

  await expect(familyPage.getByRole('heading', { name: '재료' })).toBeVisible();
  await expect(getText(familyPage, '<script>document.title = 1</script>')).toBeVisible();
});

test('an opened article stays readable after a restart without a server', async ({ page }) => {
  const operator = await createUser('operator');
  const { id: articleId } = await operator.sendRequest(
    'PUT',
    `/articles/${randomUUID()}`,
    buildArticleFields(),
  );
  await openApp(page, await createUser());
  await navigateTo(page, 'Article', { articleId });
  await waitForStoredText(page, '문턱');

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await navigateTo(page, 'Article', { articleId });

  await expect(getText(page, '문턱')).toBeVisible();
});

test('a user joins an event with one tap', async ({ page }) => {
  const operator = await createUser('operator');
  await operator.sendRequest(
    'PUT',
    `/events/${randomUUID()}`,
    buildEventFields(new Date(), { title: '봄 소풍' }),
  );
  await openApp(page, await createUser());
  await tapButton(page, 'Events');
  await tapButton(page, /봄 소풍/);

  await tapButton(page, 'Join');

  await expect(getText(page, "You've joined.")).toBeVisible();
  await expect(getText(page, '49 of 50 entries left')).toBeVisible();
});
