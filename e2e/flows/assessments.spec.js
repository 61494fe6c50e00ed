import { DETAILED_TEST_ITEMS, MAX_NAME_LENGTH } from '@naranhi/domain';
import { expect, test } from '@playwright/test';
import { buildDetailedTestFields } from '../../server/dev/fixtures/testResults.js';
import { API_URL } from '../support/urls.js';
import { createCard, createUser } from '../support/api.js';
import {
  getButton,
  getText,
  navigateTo,
  openApp,
  tapButton,
  tapRadio,
  tapTab,
} from '../support/app.js';
import {
  answerDetailedItems,
  answerQuickQuestions,
  createTestResult,
  getPrintedHtml,
  getStep,
  listEstimates,
} from '../support/assessments.js';

const ANSWERS_TOTALLING_80 = buildDetailedTestFields().answers;

async function openTest(page, title, cardOverrides) {
  const user = await createUser();
  await createCard(user, cardOverrides);
  await openApp(page, user);
  await tapTab(page, 'Tests');
  await getButton(page, '김순자').waitFor();
  await tapButton(page, new RegExp(title));
  return user;
}

function waitForEmptyOutbox(page) {
  return page.waitForFunction(() => {
    const key = Object.keys(localStorage).find((path) => path.endsWith('outbox.json'));
    return key && JSON.parse(localStorage[key]).state.entries.length === 0;
  });
}

test('acceptance 3: answers totalling 80 show grade 2 and the estimate notice', async ({
  page,
}) => {
  const user = await openTest(page, 'Detailed test');
  await tapButton(page, 'Start the test');

  await answerDetailedItems(page, ANSWERS_TOTALLING_80);
  await tapRadio(page, 'No, or not sure');

  await expect(page.getByRole('heading', { name: 'Grade 2' })).toBeVisible();
  await expect(getText(page, 'Estimated score: 80')).toBeVisible();
  await expect(getText(page, 'This is an estimate only')).toBeInViewport();
  await expect.poll(() => listEstimates(user)).toEqual(['2']);
});

test('acceptance 11: a test that goes offline midway syncs once', async ({ page, context }) => {
  const user = await openTest(page, 'Quick test');
  await answerQuickQuestions(page, { lastStep: 5 });

  await context.setOffline(true);
  await answerQuickQuestions(page, { firstStep: 6, isYes: false });
  await expect(getText(page, 'Saved on this phone')).toBeVisible();
  await context.setOffline(false);

  await waitForEmptyOutbox(page);
  expect(await listEstimates(user)).toEqual(['grades4To5']);
});

test('acceptance 11: a result whose response is lost is stored once', async ({ page }) => {
  const user = await openTest(page, 'Quick test');
  let requestCount = 0;
  await page.route(`${API_URL}/test-results/*`, async (route) => {
    const response = await route.fetch();
    requestCount += 1;
    await (requestCount === 1 ? route.abort() : route.fulfill({ response }));
  });

  await answerQuickQuestions(page, { isYes: true });

  await expect.poll(() => requestCount).toBe(2);
  await waitForEmptyOutbox(page);
  expect(await listEstimates(user)).toEqual(['grades1To3']);
});

test('a detailed test resumes after a restart without a server', async ({ page }) => {
  await openTest(page, 'Detailed test');
  await tapButton(page, 'Start the test');
  await answerDetailedItems(page, ANSWERS_TOTALLING_80, 3);

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await tapTab(page, 'Tests');
  await tapButton(page, 'Continue the test');

  await expect(getStep(page, 4)).toBeVisible();
});

test('card detail shows the latest result, and its suggestion uses the estimate', async ({
  page,
}) => {
  const user = await createUser();
  const card = await createCard(user);
  await createTestResult(user, buildDetailedTestFields({ cardId: card.id }));
  await openApp(page, user);

  await tapButton(page, "Open 김순자's card");

  await expect(getButton(page, /^Grade 2 Detailed test/)).toBeVisible();
  await expect(getText(page, 'Detailed test estimate: Grade 2')).toBeVisible();
});

test('the longest summary prints on one page', async ({ page, context }) => {
  const user = await createUser();
  const card = await createCard(user, { name: '가'.repeat(MAX_NAME_LENGTH) });
  const answers = Object.fromEntries(
    DETAILED_TEST_ITEMS.map(({ id, allowedPoints }) => [id, allowedPoints.at(-1)]),
  );
  const result = await createTestResult(
    user,
    buildDetailedTestFields({ cardId: card.id, answers }),
  );
  await openApp(page, user);
  await navigateTo(page, 'TestSummary', { resultId: result.id });
  await getText(page, 'Date of birth').waitFor();

  await tapButton(page, 'Print');

  const printPage = await context.newPage();
  await printPage.setContent(await getPrintedHtml(page));
  const pdf = await printPage.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test('the eligibility check works offline and leads to Apply', async ({ page, context }) => {
  await openTest(page, 'Eligibility check', { birthDate: '1975-05-01' });
  await context.setOffline(true);

  await tapRadio(page, 'Parkinsonism');
  await tapRadio(page, '6 months or more');
  await tapRadio(page, 'No');
  await expect(getText(page, 'a person with a listed disease may apply')).toBeVisible();
  await tapButton(page, 'Apply for a grade');

  await expect
    .poll(() => page.evaluate(() => globalThis.preview.navigationRef.getCurrentRoute().name))
    .toBe('ApplicationStart');
});
