import { expect, test } from '@playwright/test';
import { createUser } from '../support/api.js';
import { getButton, navigateTo, openApp, tapButton, tapRadio, tapTab } from '../support/app.js';

test.beforeEach(async ({ page }) => {
  await openApp(page, await createUser());
  await tapTab(page, 'Settings');
  await tapRadio(page, 'Largest');
});

test('the last option of a detailed question is in view', async ({ page }) => {
  await navigateTo(page, 'DetailedTest');

  await tapButton(page, 'Start the test');

  await expect(page.getByRole('radio', { name: /Needs full help/ })).toBeInViewport({ ratio: 1 });
});

test('the voice consent checkbox is in view', async ({ page }) => {
  await navigateTo(page, 'VoiceCheck');

  await tapButton(page, 'Next');

  await expect(page.getByRole('checkbox', { name: 'I agree' })).toBeInViewport({ ratio: 1 });
});

test('the cost calculator opens with its inputs in view', async ({ page }) => {
  await navigateTo(page, 'CostCalculator');

  await expect(getButton(page, 'Increase Days per month')).toBeInViewport({ ratio: 1 });
});
