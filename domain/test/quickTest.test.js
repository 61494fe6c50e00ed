import assert from 'node:assert/strict';
import { test } from 'node:test';
import { QUICK_TEST_ITEMS, scoreQuickTest, validateQuickTest } from '../index.js';

function buildAnswers(yesCount) {
  return Object.fromEntries(
    QUICK_TEST_ITEMS.map(({ id }, index) => [id, index < yesCount ? 1 : 0]),
  );
}

for (const [yesCount, band] of [
  [0, 'unlikely'],
  [3, 'unlikely'],
  [4, 'grades4To5'],
  [6, 'grades4To5'],
  [7, 'grades1To3'],
  [10, 'grades1To3'],
]) {
  test(`${yesCount} yes answers give band ${band}`, () => {
    const score = scoreQuickTest({ answers: buildAnswers(yesCount) });

    assert.deepEqual(score, { total: yesCount, band });
  });
}

test('rejects an answer other than 0 or 1', () => {
  const answers = { ...buildAnswers(0), bathing: 2 };

  assert.deepEqual(validateQuickTest({ answers }), { 'answers.bathing': 'out_of_range' });
});
