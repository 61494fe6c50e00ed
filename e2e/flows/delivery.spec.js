import { expect, test } from '@playwright/test';
import { createUser } from '../support/api.js';
import {
  getButton,
  getHeading,
  getInput,
  getText,
  navigateTo,
  openApp,
  tapButton,
  tapRadio,
} from '../support/app.js';
import { createReviewedDraft, openStatus } from '../support/delivery.js';

async function openReview(page, { user, applicationId }) {
  await openApp(page, user);
  await navigateTo(page, 'ApplicationForm', { applicationId });
}

async function createFailedApplication(regionCode) {
  const application = await createReviewedDraft(regionCode);
  await application.setFaxOutcome('rejected');
  await application.sendPacket();
  await application.waitForStatus('failed');
  await application.setFaxOutcome('delivered');
  return application;
}

test('acceptance 6: a failing fax becomes failed after 3 retries, with a notification', async ({
  page,
}) => {
  const application = await createReviewedDraft('51130');
  await application.setFaxOutcome('failed');
  await openReview(page, application);

  await tapButton(page, 'Send by fax');

  await expect(getHeading(page, "We couldn't send your fax")).toBeVisible({ timeout: 60_000 });
  expect(await application.getDelivery()).toMatchObject({ status: 'failed', attempts: 4 });
  await tapButton(page, 'Back');
  await tapButton(page, /^Notifications/);
  await tapButton(page, /Your application couldn't be sent/);
  await expect(getHeading(page, 'Other ways to file')).toBeVisible();
});

test('a family sends a failed application again', async ({ page }) => {
  await openStatus(page, await createFailedApplication('51150'));

  await tapButton(page, 'Send again');

  await expect(getHeading(page, 'Your fax was delivered')).toBeVisible();
});

test('a family reopens a failed application as a draft and sends it', async ({ page }) => {
  await openStatus(page, await createFailedApplication('51170'));

  await tapButton(page, 'Edit before sending');
  await tapButton(page, 'Send by fax');

  await expect(getHeading(page, 'Your fax was delivered')).toBeVisible();
});

test('a family that filed a failed fax in person continues to the result', async ({ page }) => {
  await openStatus(page, await createFailedApplication('51110'));

  await tapButton(page, /^It's already filed/);
  await tapButton(page, 'Save');

  await expect(getHeading(page, 'You filed it another way')).toBeVisible();
  await expect(getButton(page, /^Result.*Expected by/)).toBeVisible();
});

test('a family is warned of an unconfirmed number, and can cancel the waiting fax', async ({
  page,
}) => {
  const application = await createReviewedDraft('51190');
  await application.removeConfirmation();
  await openReview(page, application);
  await expect(getText(page, "We'll check the fax number first")).toBeVisible();

  await tapButton(page, 'Send by fax');
  await expect(getHeading(page, "We're checking the fax number")).toBeVisible();
  await tapButton(page, 'Cancel the fax');
  await tapButton(page, 'Cancel and edit');

  await expect(getButton(page, 'Send by fax')).toBeVisible();
  expect(await application.getDelivery()).toMatchObject({ status: 'draft', attempts: 0 });
});

test('an operator corrects a number, which releases the waiting application', async ({ page }) => {
  const operator = await createUser('operator');
  const application = await createReviewedDraft('51210');
  await application.removeConfirmation();
  await application.sendPacket();
  await openApp(page, operator);

  await tapButton(page, /^Notifications/);
  await tapButton(page, /속초시 is waiting/);
  await getInput(page, 'Fax number').fill('033 000 0001');
  await tapButton(page, 'Confirm this number');
  await tapButton(page, 'Confirm');

  await application.waitForStatus('sent');
  expect((await application.getDelivery()).faxNumber).toBe('0330000001');
});

test('an operator reads the attempt history and retries a failed fax', async ({ page }) => {
  const application = await createFailedApplication('51230');
  await openApp(page, await createUser('operator'));

  await tapRadio(page, 'Failed');
  await tapButton(page, /삼척/);
  await expect(getText(page, 'Fax server error')).toHaveCount(4);
  await tapButton(page, 'Send again');

  await application.waitForStatus('sent');
});
