import { test } from '@playwright/test';
import { getDateIn } from '../support/dates.js';
import { API_URL } from '../support/urls.js';
import { getButton, getHeading, getInput, getText, tapButton, tapRadio } from '../support/app.js';
import { pickFile } from '../support/attachments.js';
import { buildPdfFile } from '../support/attachmentStep.js';
import { captureAllStates, captureQueryStates, captureScreen } from '../support/capture.js';
import { createSentApplication, openStatus } from '../support/delivery.js';

const getFutureTime = (minuteCount) => new Date(Date.now() + minuteCount * 60_000).toISOString();
const QUEUED = { status: 'queued', finishedAt: null };
const FAILED = { status: 'failed', failureReason: 'attemptsExhausted' };

// These states last a moment or take days to reach, so the delivery response is overridden.
const OVERRIDES_BY_STATE = {
  queued: QUEUED,
  'awaiting-confirmation': { ...QUEUED, confirmationDeadline: getFutureTime(48 * 60) },
  'awaiting-retry': { ...QUEUED, failedAttemptCount: 1, nextAttemptAt: getFutureTime(10) },
  sending: { ...QUEUED, status: 'sending' },
  failed: FAILED,
  'failed-unconfirmed': { ...FAILED, failureReason: 'branchUnconfirmed' },
  'failed-unknown': { ...FAILED, failureReason: 'outcomeUnknown' },
  'failed-erased': { ...FAILED, erasedAt: getFutureTime(0) },
  'filed-elsewhere': { filedElsewhereDate: getDateIn(0) },
  'read-only': { isCardDeleted: true },
};

test('delivery states', async ({ page }) => {
  const application = await createSentApplication();
  const delivery = await application.getDelivery();
  await openStatus(page, application);
  await getButton(page, 'Call the insurer').waitFor();

  async function showState(overrides) {
    const json = { ...delivery, ...overrides };
    await page.route(`${API_URL}${application.url}/delivery`, (route) => route.fulfill({ json }));
    await page.evaluate(() =>
      globalThis.preview.queryClient.refetchQueries({ queryKey: ['deliveries'] }),
    );
  }

  for (const [name, overrides] of Object.entries(OVERRIDES_BY_STATE)) {
    await showState(overrides);
    await captureScreen(page, `delivery/${name}`);
  }
  await showState(FAILED);
  await tapButton(page, /^It's already filed/);
  await captureScreen(page, 'delivery/filing');
  await showState(QUEUED);
  await tapButton(page, 'Cancel the fax');
  await captureScreen(page, 'delivery/cancel');
  await captureQueryStates(page, 'delivery/status');
});

test('follow-up steps', async ({ page }) => {
  await openStatus(page, await createSentApplication());
  await getButton(page, 'Call the insurer').waitFor();
  await captureAllStates(page, 'follow-up/sent', ['followUps']);

  await tapButton(page, 'Call the insurer');
  await captureScreen(page, 'follow-up/receipt');
  await tapButton(page, "They've registered it");

  await tapButton(page, 'Enter the visit date');
  await getInput(page, 'Visit date').fill('20200101');
  await tapButton(page, 'Save');
  await captureScreen(page, 'follow-up/visit-invalid');
  await getInput(page, 'Visit date').fill(getDateIn(5));
  await tapButton(page, 'Save');

  await tapButton(page, /^Doctor's note/);
  await captureScreen(page, 'follow-up/note');
  await tapButton(page, 'Fax it from the app');
  await pickFile(page, "Doctor's note", await buildPdfFile(1));
  await getButton(page, 'Fax preview of File 1').waitFor();
  await captureScreen(page, 'follow-up/note-attach');
  await tapButton(page, 'Next');
  await getText(page, 'NHIS 전주남부지사').waitFor();
  await captureScreen(page, 'follow-up/note-review');
  await tapButton(page, 'Send by fax');
  await getHeading(page, 'Your fax was delivered').waitFor();
  await captureScreen(page, 'follow-up/note-sent');
});

test('follow-up result', async ({ page }) => {
  await openStatus(page, await createSentApplication());

  async function saveResult(expectedHeading) {
    await tapButton(page, 'Save');
    await getHeading(page, expectedHeading).waitFor();
    await getText(page, 'Result saved').waitFor({ state: 'detached' });
  }

  await tapButton(page, /^Result/);
  await tapRadio(page, 'Approved');
  await tapButton(page, /^Grade received/);
  await tapRadio(page, 'Grade 3');
  await page.getByRole('textbox', { name: /expir/i }).fill(getDateIn(730));
  await captureScreen(page, 'follow-up/result-form');
  await saveResult('Grade 3 approved');
  await captureScreen(page, 'follow-up/granted');

  await tapButton(page, /^Result/);
  await tapRadio(page, 'Not approved');
  await saveResult('Not approved this time');
  await captureScreen(page, 'follow-up/refused');

  await tapButton(page, /^Result/);
  await captureQueryStates(page, 'follow-up/result-form');
});
