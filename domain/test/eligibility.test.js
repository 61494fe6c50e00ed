import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkEligibility, getEligibilityAgeGroup, listEligibilityQuestionIds } from '../index.js';

const ELIGIBLE_ANSWERS = {
  ageGroup: 'from65',
  helpDuration: 'sixMonthsOrMore',
  disabilitySupport: 'none',
};

for (const [overrides, status, reason] of [
  [{ illness: 'none' }, 'eligible', 'age'],
  [{ helpDuration: 'expectedToLast' }, 'eligible', 'age'],
  [{ ageGroup: 'under65', illness: 'parkinsonism' }, 'eligible', 'listedDisease'],
  [{ ageGroup: 'under65', illness: 'none' }, 'likelyIneligible', 'noListedDisease'],
  [{ ageGroup: 'under65', illness: 'unknown' }, 'askInsurer', 'unknownDisease'],
  [{ ageGroup: 'under65', illness: 'tremorOnly' }, 'askInsurer', 'tremorOnly'],
  [{ disabilitySupport: 'usesOrWants' }, 'askInsurer', 'disabilitySupport'],
  [{ helpDuration: 'temporary' }, 'askInsurer', 'temporaryNeed'],
]) {
  test(`${JSON.stringify(overrides)} gives ${status} with reason ${reason}`, () => {
    assert.deepEqual(checkEligibility({ ...ELIGIBLE_ANSWERS, ...overrides }), { status, reason });
  });
}

test('the illness rule precedes the disability support rule', () => {
  const answers = { ageGroup: 'under65', illness: 'none', disabilitySupport: 'usesOrWants' };

  assert.equal(checkEligibility(answers).reason, 'noListedDisease');
});

test('the age group changes on the 65th birthday', () => {
  assert.equal(getEligibilityAgeGroup('1962-01-10', '2027-01-09'), 'under65');
  assert.equal(getEligibilityAgeGroup('1962-01-09', '2027-01-09'), 'from65');
});

test('omits the illness question from age 65', () => {
  const questionIds = listEligibilityQuestionIds({ ageGroup: 'from65' });

  assert.deepEqual(questionIds, ['ageGroup', 'helpDuration', 'disabilitySupport']);
});

test('ends after the illness question when it decides the result', () => {
  const questionIds = listEligibilityQuestionIds({ ageGroup: 'under65', illness: 'none' });

  assert.deepEqual(questionIds, ['ageGroup', 'illness']);
});
