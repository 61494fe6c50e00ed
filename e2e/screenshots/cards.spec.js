import { test } from '@playwright/test';
import { createCard, createUser } from '../support/api.js';
import { getButton, getInput, getText, navigateTo, openApp, tapButton } from '../support/app.js';
import { buildGrade, saveDraft } from '../support/applicationForm.js';
import { captureAllStates, captureQueryStates, captureScreen } from '../support/capture.js';

test('home without cards', async ({ page }) => {
  await openApp(page, await createUser());
  await getButton(page, 'Add a family card').waitFor();
  await captureScreen(page, 'cards/home-empty');
  await captureQueryStates(page, 'cards/home');
});

test('card editor', async ({ page }) => {
  await openApp(page, await createUser());
  await tapButton(page, 'Add a family card');
  await captureScreen(page, 'cards/editor');

  await tapButton(page, 'Save');
  await captureScreen(page, 'cards/editor-invalid');

  await tapButton(page, /Home address/);
  await getInput(page, 'Address or neighborhood').fill('없는 동네');
  await getText(page, 'No matching address').waitFor();
  await captureScreen(page, 'cards/address-search-empty');
  await getInput(page, 'Address or neighborhood').fill('효자동');
  await getButton(page, /춘천시/).waitFor();
  await captureAllStates(page, 'cards/address-search', ['addresses']);

  await tapButton(page, /춘천시/);
  await captureScreen(page, 'cards/address-street');
});

test('editing a card', async ({ page }) => {
  const user = await createUser();
  const { id: cardId } = await createCard(user, buildGrade(400));
  await openApp(page, user);
  await navigateTo(page, 'CardEditor', { cardId });
  await captureAllStates(page, 'cards/editor-existing');

  await tapButton(page, 'Delete this card');
  await captureScreen(page, 'cards/delete');
});

test('home and card detail', async ({ page }) => {
  const user = await createUser();
  await createCard(user, buildGrade(60));
  await openApp(page, user);
  await getButton(page, 'Renew').waitFor();
  await captureScreen(page, 'cards/home');

  await tapButton(page, "Open 김순자's card");
  await captureScreen(page, 'cards/detail');
  await captureQueryStates(page, 'cards/detail');
});

test('home with two cards', async ({ page }) => {
  const user = await createUser();
  await saveDraft(user, await createCard(user, buildGrade(60)), { type: 'renewal' });
  await createCard(user, { name: '박영호', sex: 'male', relation: 'father' });
  await openApp(page, user);
  await getButton(page, 'Continue draft').waitFor();
  await captureScreen(page, 'cards/home-two-cards');
});
