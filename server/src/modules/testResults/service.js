import { buildTestResult, MAX_TEST_RESULT_COUNT, validateTestSubmission } from '@naranhi/domain';
import { ApiError, assertValid, NotFoundError } from '../../errors.js';
import * as repository from './repository.js';

/** A test that was finished offline keeps its time, unless the phone's clock is ahead. */
function getCreationTime(reportedTime, now) {
  return reportedTime && new Date(reportedTime) < now ? new Date(reportedTime) : now;
}

/** Scores and stores `submission`. A repeat can assign the result to a card, and changes nothing else. */
export async function saveTestResult({ database, clock }, { resultId, ownerId, submission }) {
  assertValid(validateTestSubmission(submission));

  const resultKey = { resultId, ownerId };
  if ((await repository.countOtherTestResults(database, resultKey)) >= MAX_TEST_RESULT_COUNT) {
    const message = `An account holds at most ${MAX_TEST_RESULT_COUNT} test results`;
    throw new ApiError(409, 'too_many_test_results', message);
  }

  const savedResult = await repository.upsertTestResult(database, {
    ...buildTestResult(submission),
    id: resultId,
    ownerId,
    cardId: submission.cardId,
    kind: submission.kind,
    createdAt: getCreationTime(submission.createdAt, clock.now()),
  });
  const result = savedResult ?? (await repository.findTestResult(database, resultKey));
  if (!result) throw new NotFoundError('Card or test result');
  return result;
}

export async function deleteTestResult(database, resultKey) {
  const isDeleted = await repository.deleteTestResult(database, resultKey);
  if (!isDeleted) throw new NotFoundError('Test result');
}
