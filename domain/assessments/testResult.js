import { pickAnswers } from './answers.js';
import {
  DETAILED_TEST_ITEMS,
  GRADING_CRITERIA_VERSION,
  scoreDetailedTest,
  validateDetailedTest,
} from './detailedTest.js';
import {
  QUICK_TEST_ITEMS,
  QUICK_TEST_VERSION,
  scoreQuickTest,
  validateQuickTest,
} from './quickTest.js';

export const TEST_KINDS = ['quick', 'detailed'];
export const MAX_TEST_RESULT_COUNT = 200;

function buildQuickResult({ answers }) {
  const { total, band } = scoreQuickTest({ answers });
  return {
    answers: pickAnswers(QUICK_TEST_ITEMS, answers),
    hasDementia: null,
    areaScores: {},
    total,
    estimate: band,
    requiresDementiaDiagnosis: false,
    criteriaVersion: QUICK_TEST_VERSION,
  };
}

function buildDetailedResult({ answers, hasDementia }) {
  const { grade, ...scores } = scoreDetailedTest({ answers, hasDementia });
  return {
    answers: pickAnswers(DETAILED_TEST_ITEMS, answers),
    hasDementia,
    ...scores,
    estimate: grade,
    criteriaVersion: GRADING_CRITERIA_VERSION,
  };
}

/** `submission` is `{ kind, answers, hasDementia }`. A quick test ignores `hasDementia`. */
export function validateTestSubmission(submission) {
  return submission.kind === 'quick'
    ? validateQuickTest(submission)
    : validateDetailedTest(submission);
}

/** Returns the stored fields of a valid `submission`. The phone and the server both call it. */
export function buildTestResult(submission) {
  return submission.kind === 'quick'
    ? buildQuickResult(submission)
    : buildDetailedResult(submission);
}
