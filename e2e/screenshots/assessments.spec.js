import { test } from '@playwright/test';
import {
  buildDetailedAnswers,
  buildDetailedTestFields,
  buildQuickTestFields,
} from '../../server/dev/fixtures/testResults.js';
import { createCard, createUser } from '../support/api.js';
import { getButton, navigateTo, openApp, tapButton, tapRadio, tapTab } from '../support/app.js';
import {
  answerDetailedItems,
  answerQuickQuestions,
  createTestResult,
  getPrintedHtml,
  getStep,
} from '../support/assessments.js';
import { captureQueryStates, captureScreen } from '../support/capture.js';

const RESULT_FIELDS_BY_NAME = {
  quick: buildQuickTestFields(),
  'quick-unlikely': buildQuickTestFields({ yesCount: 0 }),
  none: buildDetailedTestFields({ answers: buildDetailedAnswers() }),
  conditional: buildDetailedTestFields({
    answers: buildDetailedAnswers({ shortTermMemoryLoss: 1 }),
  }),
  dementia: buildDetailedTestFields({
    answers: buildDetailedAnswers({ dressing: 2, bathing: 3, toothBrushing: 2, kneeJoint: 2 }),
    hasDementia: true,
  }),
  detailed: buildDetailedTestFields(),
};

async function openTestsTab(page, resultFields = []) {
  const user = await createUser();
  const { id: cardId } = await createCard(user);
  const results = [];
  for (const fields of resultFields)
    results.push(await createTestResult(user, { ...fields, cardId }));
  await openApp(page, user);
  await tapTab(page, 'Tests');
  await getButton(page, '김순자').waitFor();
  return { cardId, results };
}

test('tests tab and questions', async ({ page }) => {
  await openTestsTab(page);
  await captureScreen(page, 'assessments/tab-empty');

  await tapButton(page, /Detailed test/);
  await captureScreen(page, 'assessments/detailed-intro');
  await tapButton(page, 'Start the test');
  await answerDetailedItems(page, buildDetailedTestFields().answers, 12);
  await captureScreen(page, 'assessments/detailed-cognitive');
  await tapButton(page, 'Back');
  await captureScreen(page, 'assessments/detailed-physical');

  await tapButton(page, 'Finish later');
  await captureScreen(page, 'assessments/tab-unfinished');
  await tapButton(page, 'Discard this test');
  await captureScreen(page, 'assessments/tab-discard');
  await tapButton(page, 'Discard');

  await tapButton(page, /Quick test/);
  await answerQuickQuestions(page, { lastStep: 3 });
  await getStep(page, 4).waitFor();
  await tapButton(page, 'Back');
  await captureScreen(page, 'assessments/quick-question');
});

test('results', async ({ page }) => {
  const { results } = await openTestsTab(page, Object.values(RESULT_FIELDS_BY_NAME));
  for (const [index, name] of Object.keys(RESULT_FIELDS_BY_NAME).entries()) {
    await navigateTo(page, 'TestResult', { resultId: results[index].id });
    await captureScreen(page, `assessments/result-${name}`);
  }
  await captureQueryStates(page, 'assessments/result');
});

test('a result without a card', async ({ page }) => {
  const user = await createUser();
  const { id: resultId } = await createTestResult(user, RESULT_FIELDS_BY_NAME.quick);
  await createCard(user);
  await openApp(page, user);
  await navigateTo(page, 'TestResult', { resultId });
  await captureScreen(page, 'assessments/result-unassigned', getButton(page, 'Choose a person'));
});

test('past results', async ({ page }) => {
  const { cardId } = await openTestsTab(page, Object.values(RESULT_FIELDS_BY_NAME));
  await captureScreen(page, 'assessments/tab');

  await navigateTo(page, 'CardDetail', { cardId });
  await captureScreen(page, 'assessments/card-detail');

  await tapButton(page, 'Back');
  await tapButton(page, 'See all results');
  await captureScreen(page, 'assessments/history');
  await tapButton(page, 'Back');
  await captureQueryStates(page, 'assessments/tab');
});

test('summary', async ({ page }) => {
  const { results } = await openTestsTab(page, [RESULT_FIELDS_BY_NAME.detailed]);
  await navigateTo(page, 'TestSummary', { resultId: results[0].id });
  await captureScreen(page, 'assessments/summary');

  await page.evaluate(() => globalThis.preview.settingsStore.setState({ language: 'ko' }));
  await tapButton(page, '인쇄하기');
  const html = await getPrintedHtml(page);
  await page.goto('about:blank');
  await page.setViewportSize({ width: 794, height: 1123 });
  await page.setContent(html);
  await page.screenshot({ path: 'dev/screenshots/assessments/summary-page.png' });
});

test('eligibility check', async ({ page }) => {
  await openApp(page, await createUser());
  await navigateTo(page, 'EligibilityCheck');
  await captureScreen(page, 'assessments/eligibility-age');

  await tapRadio(page, 'Under 65');
  await getStep(page, 2).waitFor();
  await captureScreen(page, 'assessments/eligibility-illness');
  await tapButton(page, 'See the listed diseases');
  await captureScreen(page, 'assessments/eligibility-diseases');
  await tapButton(page, 'Close');

  for (const [name, ...labels] of [
    ['ineligible', 'None of these'],
    ['ask', '65 or older', '6 months or more', 'Yes, now or planned'],
    ['eligible', '65 or older', '6 months or more', 'No'],
  ]) {
    for (const label of labels) await tapRadio(page, label);
    await getButton(page, 'Check again').waitFor();
    await captureScreen(page, `assessments/eligibility-${name}`);
    await tapButton(page, 'Check again');
  }
});

test('history states', async ({ page }) => {
  await openTestsTab(page);
  await navigateTo(page, 'TestHistory');
  await captureScreen(page, 'assessments/history-empty');
  await captureQueryStates(page, 'assessments/history');
});

test('summary states', async ({ page }) => {
  await openTestsTab(page);
  await navigateTo(page, 'TestSummary', { resultId: 'deleted' });
  await captureScreen(page, 'assessments/summary-not-found');
  await captureQueryStates(page, 'assessments/summary');
});
