import { eraseResidentNumbers } from '@naranhi/domain';
import { expect, test } from '@playwright/test';
import { API_URL } from '../support/urls.js';
import { createCard, createUser } from '../support/api.js';
import {
  getButton,
  getHeading,
  getInput,
  getText,
  navigateTo,
  openApp,
  tapButton,
  tapCheckbox,
  tapRadio,
} from '../support/app.js';
import * as form from '../support/applicationForm.js';
import {
  captureQueryStates,
  captureScreen,
  captureWithoutData,
  failRequests,
  holdRequests,
} from '../support/capture.js';
import { createSentApplication, openStatus } from '../support/delivery.js';

const GRADE_CHANGE = { type: 'change', changeType: 'grade' };
const CARDS_BY_START_STATE = {
  first: {},
  renewal: form.buildGrade(60),
  late: form.buildGrade(10),
  'not-open': form.buildGrade(400),
  expired: form.buildGrade(-5),
  'no-expiry': { grade: '3' },
};
const QUESTIONS_BY_STEP = {
  filer: 'Who is filing?',
  applicant: 'Who needs care?',
  address: 'Where do they live?',
  agent: 'Tell us about the agent',
  guardian: 'Is there a guardian?',
  mail: 'Where should the result go?',
  reason: 'What has changed?',
  health: 'Any treatment for these in the last 6 months?',
  attachments: 'Add the documents',
};

test('application type', async ({ page }) => {
  const user = await createUser();
  await openApp(page, user);
  await navigateTo(page, 'ApplicationStart');
  await captureScreen(page, 'applications/start-no-card');

  for (const [state, cardOverrides] of Object.entries(CARDS_BY_START_STATE)) {
    const card = await createCard(user, cardOverrides);
    await page.evaluate(() => globalThis.preview.queryClient.invalidateQueries());
    await tapButton(page, 'Back');
    await navigateTo(page, 'ApplicationStart', { cardId: card.id });
    await captureScreen(page, `applications/start-${state}`);
  }
  await captureQueryStates(page, 'applications/start');
});

test('application steps', async ({ page }) => {
  await form.openCompleteDraft(
    page,
    { ...GRADE_CHANGE, step: 'filer', signatures: {} },
    form.buildGrade(400),
  );
  for (const [step, question] of Object.entries(QUESTIONS_BY_STEP)) {
    await getHeading(page, question).waitFor();
    await captureScreen(page, `applications/step-${step}`);
    await tapButton(page, 'Next');
  }

  await tapButton(page, /^Applicant's signature/);
  await captureScreen(page, 'applications/pad-empty');
  await page.locator('canvas').click();
  await tapButton(page, 'Done');
  await captureScreen(page, 'applications/pad-dot');
  await tapButton(page, 'Clear');
  await form.drawOnPad(page);
  await tapButton(page, 'Done');
  await captureScreen(page, 'applications/step-signatures');

  await tapButton(page, 'Close the form');
  await captureScreen(page, 'applications/exit');
  await tapButton(page, 'Discard this draft');
  await captureScreen(page, 'applications/exit-discard');
});

test('application review and errors', async ({ page }) => {
  await form.openCompleteDraft(page);
  await getButton(page, form.PREVIEW_BUTTON_NAME).waitFor();
  await captureScreen(page, 'applications/review');

  await tapButton(page, /^Applicant/);
  await form.fillResidentNumber(page, '400316-2999917');
  await tapButton(page, 'Review');
  await captureScreen(page, 'applications/invalid-checksum');
  await tapButton(page, /Oct 5, 2020/);
  await captureScreen(page, 'applications/invalid-retype');
  await tapButton(page, 'Back');

  await tapButton(page, /^Address/);
  await tapCheckbox(page, 'They live at this address');
  await tapButton(page, 'Review');
  await captureScreen(page, 'applications/invalid-address');
  await tapButton(page, 'Back');

  await tapButton(page, /^Guardian/);
  await tapRadio(page, 'Someone else is the guardian');
  await tapButton(page, 'Review');
  await captureScreen(page, 'applications/invalid-guardian');
  await tapButton(page, 'Back');
  await captureScreen(page, 'applications/review-invalid');
});

test('review states', async ({ page }) => {
  const queryKey = ['reviewedPackets'];
  await form.openCompleteDraft(page);
  await getButton(page, 'Print').scrollIntoViewIfNeeded();

  await holdRequests(page);
  const skeleton = page.getByRole('progressbar', { name: 'Loading' });
  await captureWithoutData(page, 'applications/review-loading', { queryKey, locator: skeleton });
  await failRequests(page);
  const retryRow = getButton(page, /^We couldn't prepare the preview/);
  await captureWithoutData(page, 'applications/review-error', { queryKey, locator: retryRow });

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().setOffline(true);
  await tapButton(page, 'Send by fax');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'applications/review-offline');
});

test('signature states', async ({ page }) => {
  const user = await createUser();
  const { id: applicationId } = await form.saveDraft(user, await createCard(user));
  await openApp(page, user);
  await getButton(page, 'Continue draft').waitFor();
  await holdRequests(page);
  await navigateTo(page, 'ApplicationSignature', { applicationId, signer: 'applicant' });
  await captureQueryStates(page, 'applications/pad');
});

test('application with a changed filer', async ({ page }) => {
  await form.openCompleteDraft(page);
  await getButton(page, form.PREVIEW_BUTTON_NAME).waitFor();

  await tapButton(page, /^Agent/);
  await getInput(page, 'Full name').fill('이지은');
  await tapButton(page, 'Review');
  await getButton(page, "It's 이지은's ID").waitFor();
  await captureScreen(page, 'applications/identity-check');
});

test('erased draft and form states', async ({ page }) => {
  const user = await createUser();
  const { id } = await form.saveDraft(user, await createCard(user), { signatures: {} });
  const draft = await form.getNewestApplication(user);
  // Erasure takes 90 days, so the response is overridden.
  const json = {
    ...draft,
    formData: eraseResidentNumbers(draft.formData),
    erasedAt: draft.updatedAt,
  };
  await page.route(`${API_URL}/applications/${id}`, (route) => route.fulfill({ json }));
  await openApp(page, user);
  await tapButton(page, 'Continue draft');

  await getText(page, 'we erased the resident numbers').waitFor();
  await captureScreen(page, 'applications/erased');
  await captureQueryStates(page, 'applications/form');
});

test('application record states', async ({ page }) => {
  await openStatus(page, await createSentApplication());
  await tapButton(page, 'View the application');
  await captureQueryStates(page, 'applications/record');
});

test('application history and record', async ({ page }) => {
  const user = await createUser();
  await openApp(page, user);
  await navigateTo(page, 'ApplicationHistory');
  await captureScreen(page, 'applications/history-empty');

  const deletedCard = await createCard(user);
  await form.sendDraft(user, await form.saveDraft(user, deletedCard));
  await expect.poll(() => form.getNewestApplication(user)).toMatchObject({ status: 'sent' });
  await user.sendRequest('DELETE', `/cards/${deletedCard.id}`);
  const card = await createCard(user, form.buildGrade(60));
  await form.sendDraft(user, await form.saveDraft(user, card, { type: 'renewal' }));
  await form.saveDraft(user, card, GRADE_CHANGE);
  await page.evaluate(() => globalThis.preview.queryClient.invalidateQueries());
  await captureScreen(page, 'applications/history');

  await tapButton(page, /Card deleted/);
  await getText(page, "A sent application can't be changed.").waitFor();
  await captureScreen(page, 'applications/record');

  await navigateTo(page, 'CardDetail', { cardId: card.id });
  await captureScreen(page, 'applications/card-section');
  await tapButton(page, 'New application');
  await tapButton(page, 'Start the form');
  await captureScreen(page, 'applications/start-duplicate');
  await tapButton(page, 'Close');

  await navigateTo(page, 'ApplicationHistory');
  await captureQueryStates(page, 'applications/history');
});
