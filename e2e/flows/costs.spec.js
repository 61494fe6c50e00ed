import { expect } from '@playwright/test';
import { API_URL } from '../support/urls.js';
import { createCard, createUser } from '../support/api.js';
import {
  getButton,
  getInput,
  getText,
  navigateTo,
  openApp,
  tapButton,
  waitForStoredText,
} from '../support/app.js';
import { test } from '../support/twoDevices.js';

async function openAppIn2027(page, user) {
  await page.clock.setSystemTime('2027-01-09T03:00:00Z');
  await openApp(page, user);
}

test("acceptance 4: grade 3 home care, 20 days at 3 hours, has a user's share of 15%", async ({
  page,
}) => {
  const user = await createUser();
  await createCard(user, { grade: '3' });
  await openAppIn2027(page, user);
  await getButton(page, "Open 김순자's card").waitFor();

  await tapButton(page, 'Costs');

  await expect(page.getByRole('radio', { name: 'Grade 3' })).toBeChecked();
  await expect(getButton(page, 'Service: Home care')).toBeVisible();
  await expect(getText(page, /^Days per month\W*20\W*$/)).toBeVisible();
  await expect(getText(page, /^Hours per visit\W*3 h\W*$/)).toBeVisible();
  await expect(getText(page, 'Total fee₩1,183,800')).toBeVisible();
  await expect(getText(page, 'Your share (15%)₩177,570')).toBeVisible();
});

test("an operator's correction reaches a phone, and stays there without a server", async ({
  page,
  otherPage: operatorPage,
}) => {
  await openApp(operatorPage, await createUser('operator'));
  await navigateTo(operatorPage, 'FeeTables');
  await tapButton(operatorPage, /^2027 fees/);
  await tapButton(operatorPage, /^Group home/);
  await getInput(operatorPage, 'Grade 3').fill('70,000원');
  await tapButton(operatorPage, 'Save');
  await getText(operatorPage, 'Fees saved.').waitFor();

  await openAppIn2027(page, await createUser());
  await waitForStoredText(page, 'groupHome');
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await navigateTo(page, 'CostCalculator', { serviceType: 'groupHome' });

  await expect(getText(page, 'Total fee₩2,100,000')).toBeVisible();
});
