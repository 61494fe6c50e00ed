import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  canDementiaRaiseGrade,
  DETAILED_TEST_AREAS,
  DETAILED_TEST_ITEMS,
  GRADES,
  listReportedDifficulties,
  scoreDetailedTest,
  validateDetailedTest,
} from '../index.js';
import vectors from './vectors/grading.json' with { type: 'json' };

const PROPERTY_OPTIONS = { seed: 20180723, numRuns: 5000 };
const independentAnswers = vectors.find(({ id }) => id === 'minimumTotal').input.answers;
const inputArbitrary = fc.record({
  answers: fc.record(
    Object.fromEntries(
      DETAILED_TEST_ITEMS.map(({ id, allowedPoints }) => [id, fc.constantFrom(...allowedPoints)]),
    ),
  ),
  hasDementia: fc.boolean(),
});

function assertForAnyInput(predicate) {
  const property = fc.property(inputArbitrary, (input) => predicate(scoreDetailedTest(input)));
  fc.assert(property, PROPERTY_OPTIONS);
}

for (const { id, input, expected } of vectors) {
  test(`matches grading vector ${id}`, () => {
    assert.deepEqual(scoreDetailedTest(input), expected);
  });
}

test('has 12, 7, 14, 9 and 10 items in its five areas', () => {
  const itemCounts = DETAILED_TEST_AREAS.map(({ items }) => items.length);

  assert.deepEqual(itemCounts, [12, 7, 14, 9, 10]);
});

test('any complete answer set totals from 32.1 to 152.6', () => {
  assertForAnyInput(({ total }) => total >= 32.1 && total <= 152.6);
});

test('any complete answer set has area scores from 0 to 100', () => {
  assertForAnyInput(({ areaScores }) =>
    Object.values(areaScores).every((score) => score >= 0 && score <= 100),
  );
});

test('validation names each missing or out-of-range answer', () => {
  const answers = { ...independentAnswers, eating: undefined, bathing: 0, suction: 0.5 };

  assert.deepEqual(validateDetailedTest({ answers }), {
    'answers.bathing': 'out_of_range',
    'answers.eating': 'required',
    'answers.suction': 'out_of_range',
    hasDementia: 'required',
  });
});

test('scoring an invalid answer throws an error that names the item', () => {
  const answers = { ...independentAnswers, kneeJoint: 4 };

  assert.throws(() => scoreDetailedTest({ answers }), /answers\.kneeJoint/);
});

test('a dementia diagnosis can raise only grades 3 and 4', () => {
  const grades = GRADES.filter((estimate) =>
    canDementiaRaiseGrade({ estimate, hasDementia: true }),
  );

  assert.deepEqual(grades, ['3', '4']);
});

test('a grade is not raised without a dementia diagnosis', () => {
  assert.equal(canDementiaRaiseGrade({ estimate: '3', hasDementia: false }), false);
});

test('lists only the items that report a difficulty', () => {
  const areas = listReportedDifficulties({ ...independentAnswers, bathing: 2, gettingLost: 1 });

  const itemIds = areas.map(({ items }) => items.map(({ id }) => id));

  assert.deepEqual(itemIds, [['bathing'], [], ['gettingLost'], [], []]);
});
