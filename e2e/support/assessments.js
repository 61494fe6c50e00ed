import { randomUUID } from 'node:crypto';
import { DETAILED_TEST_ITEMS } from '@naranhi/domain';
import { tapRadio } from './app.js';

export function createTestResult(user, fields) {
  return user.sendRequest('PUT', `/test-results/${randomUUID()}`, fields);
}

export async function listEstimates(user) {
  const { items } = await user.sendRequest('GET', '/test-results');
  return items.map(({ estimate }) => estimate);
}

export function getStep(page, stepNumber) {
  return page.getByRole('progressbar', { name: `Step ${stepNumber} of` });
}

/** Answers the quick test's questions from `firstStep` to `lastStep`, inclusive. */
export async function answerQuickQuestions(page, { firstStep = 1, lastStep = 10, isYes = true }) {
  for (let stepNumber = firstStep; stepNumber <= lastStep; stepNumber += 1) {
    await getStep(page, stepNumber).waitFor();
    await tapRadio(page, isYes ? /^Yes/ : /^No/);
  }
}

/** Selects `answers` for the first `itemCount` items of the detailed test. */
export async function answerDetailedItems(page, answers, itemCount = DETAILED_TEST_ITEMS.length) {
  for (const [index, { id, allowedPoints }] of DETAILED_TEST_ITEMS.slice(0, itemCount).entries()) {
    await page.getByRole('radio').nth(allowedPoints.indexOf(answers[id])).click();
    await getStep(page, index + 2).waitFor();
  }
}

/** Returns the HTML that the app last handed to the print dialog. */
export async function getPrintedHtml(page) {
  const handle = await page.waitForFunction(
    () => globalThis.preview.adapters.documents.openedDocuments.at(-1)?.content,
  );
  return handle.jsonValue();
}
