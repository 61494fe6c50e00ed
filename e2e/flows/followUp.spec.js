import { expect, test } from '@playwright/test';
import { getButton, getHeading, getInput, getText, tapButton, tapRadio } from '../support/app.js';
import { attachPhoto } from '../support/attachments.js';
import { getDateIn } from '../support/dates.js';
import { createSentApplication, openStatus } from '../support/delivery.js';

test('follow-up: from the receipt call to a grade on the card and Find centers', async ({
  page,
}) => {
  const application = await createSentApplication();
  const gradeExpiry = getDateIn(730);
  await openStatus(page, application);

  await test.step('confirm receipt by phone', async () => {
    await tapButton(page, 'Call the insurer');
    await tapButton(page, "They've registered it");
    const openedUrls = await page.evaluate(() => globalThis.preview.adapters.linking.openedUrls);
    expect(openedUrls).toEqual(['tel:1577-1000']);
  });

  await test.step('record the visit date', async () => {
    await tapButton(page, 'Enter the visit date');
    await getInput(page, 'Visit date').fill(getDateIn(5));
    await tapButton(page, 'Save');
    await expect(getText(page, "We'll remind you the day before")).toBeVisible();
  });

  await test.step("fax the doctor's note", async () => {
    await tapButton(page, /^Doctor's note, upcoming/);
    await tapButton(page, 'Fax it from the app');
    await attachPhoto(page, "Doctor's note");
    await tapButton(page, 'Next');
    await tapButton(page, 'Send by fax');
    await expect(getHeading(page, 'Your fax was delivered')).toBeVisible();
    await tapButton(page, 'Back to the application');
    await expect(getButton(page, "Doctor's note, done. Delivered by fax")).toBeVisible();
  });

  await test.step('enter the grade', async () => {
    await tapButton(page, /^Result, upcoming. Expected by/);
    await tapRadio(page, 'Approved');
    await tapButton(page, /^Grade received/);
    await tapRadio(page, 'Grade 3');
    await page.getByRole('textbox', { name: /expir/i }).fill(gradeExpiry);
    await tapButton(page, 'Save');
    await expect(getHeading(page, 'Grade 3 approved')).toBeVisible();
  });

  await tapButton(page, 'Find centers');
  await expect(page.getByRole('tab', { name: 'Centers', selected: true })).toBeVisible();
  const card = await application.user.sendRequest('GET', `/cards/${application.cardId}`);
  expect(card).toMatchObject({ grade: '3', gradeExpiry });
});

test('follow-up: a refusal shows the appeal period', async ({ page }) => {
  await openStatus(page, await createSentApplication());

  await tapButton(page, /^Result/);
  await tapRadio(page, 'Not approved');
  await tapButton(page, 'Save');

  await expect(getText(page, /(89|90) days left/)).toBeVisible();
});
