import { expect, test } from '@playwright/test';
import { generatePhone } from '../../server/dev/fixtures/users.js';
import { buildGrade } from '../support/applicationForm.js';
import { API_URL } from '../support/urls.js';
import { createCard, createUser } from '../support/api.js';
import {
  addMotherCard,
  completeSignUp,
  getButton,
  getInput,
  getText,
  navigateTo,
  openApp,
  signIn,
  tapButton,
  waitForStoredText,
} from '../support/app.js';

async function renameCard(page, card, name) {
  await navigateTo(page, 'CardEditor', { cardId: card.id });
  await getInput(page, 'Name').fill(name);
  await tapButton(page, 'Save');
}

async function listCardNames(user) {
  const { items } = await user.sendRequest('GET', '/cards');
  return items.map(({ name }) => name);
}

async function openHomeWithCard(page) {
  const user = await createUser();
  const card = await createCard(user);
  await openApp(page, user);
  await getButton(page, "Open 김순자's card").waitFor();
  return { user, card };
}

test('acceptance 1: a new account sees the prompt to add a card and no sample data', async ({
  page,
}) => {
  await openApp(page);

  await signIn(page, generatePhone());
  await completeSignUp(page);

  await expect(getText(page, 'Add the person you care for')).toBeVisible();
  await expect(getButton(page, /^Open .* card$/)).toHaveCount(0);
});

test('acceptance 2: a saved card appears, and its detail suggests Apply', async ({ page }) => {
  const user = await createUser();
  await openApp(page, user);

  await addMotherCard(page);
  await tapButton(page, "Open 김순자's card");

  await expect(page.getByRole('heading', { name: 'Family card' })).toBeVisible();
  await expect(getButton(page, 'Apply')).toBeVisible();
  await expect.poll(() => listCardNames(user)).toEqual(['김순자']);
});

async function openCardDetail(page, cardOverrides) {
  const user = await createUser();
  await createCard(user, cardOverrides);
  await openApp(page, user);
  await tapButton(page, "Open 김순자's card");
  await page.getByRole('heading', { name: 'Family card' }).waitFor();
}

test('acceptance 7: Renew is offered 60 days before expiry', async ({ page }) => {
  await openCardDetail(page, buildGrade(60));

  await expect(getButton(page, 'Renew')).toBeVisible();
});

test('acceptance 7: Renew is hidden without a grade', async ({ page }) => {
  await openCardDetail(page);

  await expect(getButton(page, 'Apply')).toBeVisible();
  await expect(getButton(page, /^Renew/)).toHaveCount(0);
});

test('an ambiguous road address asks for the district, then the neighborhood', async ({ page }) => {
  await openApp(page, await createUser());
  await tapButton(page, 'Add a family card');
  await tapButton(page, /Home address/);

  await getInput(page, 'Address or neighborhood').fill('고성군 중앙로 12, 3층');
  await tapButton(page, /강원특별자치도 고성군/);
  await tapButton(page, '간성읍');

  await expect(
    getButton(page, 'Home address: 강원특별자치도 고성군 간성읍 중앙로 12, 3층'),
  ).toBeVisible();
});

test('the app restarts without a server and shows its cards', async ({ page }) => {
  await openHomeWithCard(page);
  await waitForStoredText(page, '김순자');

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();

  await expect(getButton(page, "Open 김순자's card")).toBeVisible();
});

test('an offline edit syncs when the connection returns', async ({ page, context }) => {
  const { user, card } = await openHomeWithCard(page);

  await context.setOffline(true);
  await renameCard(page, card, '김순희');
  await expect(getButton(page, "Open 김순희's card")).toBeVisible();
  await context.setOffline(false);

  await expect.poll(() => listCardNames(user)).toEqual(['김순희']);
});

test('a 401 returns to sign-in and keeps the unsent edit', async ({ page }) => {
  const { user, card } = await openHomeWithCard(page);
  await page.route(
    `${API_URL}/cards/*`,
    (route) => route.fulfill({ status: 401, json: { code: 'unauthorized' } }),
    { times: 1 },
  );

  await renameCard(page, card, '김순희');
  await signIn(page, user.account.phone);

  await expect.poll(() => listCardNames(user)).toEqual(['김순희']);
});

test('Add expiry date shows that field without scrolling', async ({ page }) => {
  const user = await createUser();
  await createCard(user, { grade: '3' });
  await openApp(page, user);

  await tapButton(page, 'Add expiry date');

  await expect(getInput(page, 'Grade expiry date')).toBeInViewport();
});
