import { expect, test } from '@playwright/test';
import { APPLICANT_RESIDENT_NUMBER } from '../../server/dev/fixtures/formData.js';
import { API_URL } from '../support/urls.js';
import { getButton, getHeading, getInput, getText, tapButton } from '../support/app.js';
import * as form from '../support/applicationForm.js';

const WRONG_CHECKSUM_NUMBER = '400315-2999917';
const APPLICANT_ROW_NAME = /^Applicant .*Edit/;

async function openReview(page) {
  const result = await form.openCompleteDraft(page);
  await getButton(page, form.PREVIEW_BUTTON_NAME).waitFor();
  return result;
}

async function expectNoDeviceCopy(page) {
  const readAll = async () => Object.values(await form.readDeviceStorage(page)).join();
  await expect.poll(readAll).not.toMatch(/-2999916|data:image/);
}

test('acceptance 5: a wrong checksum shows an inline error on Review, and blocks sending', async ({
  page,
}) => {
  const { user, draft } = await openReview(page);

  await tapButton(page, APPLICANT_ROW_NAME);
  await form.fillResidentNumber(page, WRONG_CHECKSUM_NUMBER);
  await tapButton(page, 'Review');

  await expect(getText(page, "This number isn't valid.")).toBeVisible();
  await expect(getInput(page, 'Resident number')).toHaveValue(WRONG_CHECKSUM_NUMBER);
  await expect(getButton(page, 'Send by fax')).toHaveCount(0);
  const requestPacket = () => user.sendRequest('POST', `/applications/${draft.id}/packet`);
  await expect(() => expect(requestPacket()).rejects.toThrow('invalid_checksum')).toPass();
});

test('a change from the review asks for the signatures again, then returns', async ({ page }) => {
  const { user } = await openReview(page);

  await tapButton(page, APPLICANT_ROW_NAME);
  await getInput(page, 'Phone number').fill('063-000-9999');
  await tapButton(page, 'Review');
  await expect(getText(page, 'The form changed, so it needs signing again.')).toBeVisible();
  await form.signAs(page, 'Applicant');
  await form.signAs(page, 'Agent');
  await tapButton(page, 'Review');
  await form.sendFax(page);

  expect((await form.getNewestApplication(user)).formData.applicant.phone).toBe('063-000-9999');
});

test('a draft written without the server survives a restart, resumes and syncs', async ({
  page,
}) => {
  const user = await form.openTypeScreen(page);
  await expect.poll(async () => (await form.readDeviceStorage(page)).files).toContain('김순자');
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await tapButton(page, 'Start the form');
  await form.fillApplicant(page);

  await page.reload();
  await tapButton(page, 'Continue draft');
  await expect(getHeading(page, 'Where do they live?')).toBeVisible();
  await page.unrouteAll();

  await expect
    .poll(() => form.getNewestApplication(user))
    .toMatchObject({
      step: 'address',
      formData: { applicant: { residentNumber: APPLICANT_RESIDENT_NUMBER } },
    });
});

test('Send while offline keeps the draft, and does not send it on reconnecting', async ({
  page,
}) => {
  const { user } = await form.openCompleteDraft(page, { step: 'signatures' });
  await getButton(page, 'Review').waitFor();
  await page.context().setOffline(true);

  await tapButton(page, 'Review');
  await tapButton(page, 'Send by fax');
  await expect(page.getByRole('alert')).toContainText('Not sent.');
  await expect(getText(page, "You're offline; we'll keep your draft.")).toBeVisible();
  await page.context().setOffline(false);
  await getButton(page, form.PREVIEW_BUTTON_NAME).waitFor();

  await expect(getButton(page, 'Send by fax')).toBeEnabled();
  expect((await form.getNewestApplication(user)).status).toBe('draft');
});

test('an offline edit of a draft that another device sent leaves no failed save', async ({
  page,
}) => {
  const { user, draft } = await openReview(page);
  await page.context().setOffline(true);
  await tapButton(page, APPLICANT_ROW_NAME);
  await getInput(page, 'Full name').fill('김순희');
  await form.sendDraft(user, draft);

  await page.context().setOffline(false);

  await expectNoDeviceCopy(page);
  await expect(getHeading(page, 'Who needs care?')).toHaveCount(0);
  expect((await form.readDeviceStorage(page)).files).not.toContain('김순희');
  expect((await form.getNewestApplication(user)).applicantName).toBe('김순자');
});

test('Send shows, and does not fax, answers that another device changed', async ({ page }) => {
  const { user, draft } = await openReview(page);
  const application = await form.getNewestApplication(user);
  application.formData.applicant.phone = '063-000-9999';
  await user.sendRequest('PUT', `/applications/${draft.id}`, application);

  await tapButton(page, 'Send by fax');

  await expect(getText(page, '063-000-9999')).toBeVisible();
  expect((await form.getNewestApplication(user)).status).toBe('draft');
});

test('the review reports a character that the form cannot print, at its field', async ({
  page,
}) => {
  await form.openCompleteDraft(page, { formData: { applicant: { name: '김순자😀' } } });
  const message = await getButton(page, APPLICANT_ROW_NAME).getByRole('alert').textContent();

  await tapButton(page, 'Go to the first error');

  await expect(getInput(page, 'Full name')).toBeFocused();
  await expect(page.getByRole('alert')).toHaveText(message);
});

test("Send removes the phone's resident numbers and signatures", async ({ page }) => {
  await openReview(page);
  expect((await form.readDeviceStorage(page)).secureStore).toContain(APPLICANT_RESIDENT_NUMBER);

  await form.sendFax(page);

  await expectNoDeviceCopy(page);
});

test('Discard removes the draft from the server and the phone', async ({ page }) => {
  const { user } = await openReview(page);

  await tapButton(page, 'Close the form');
  await tapButton(page, 'Discard this draft');
  await tapButton(page, 'Discard');

  await expect.poll(async () => (await user.sendRequest('GET', '/applications')).items).toEqual([]);
  await expectNoDeviceCopy(page);
});
