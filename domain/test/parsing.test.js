import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  calculateAge,
  formatPhone,
  getSeoulDate,
  parseDate,
  parseMobilePhone,
  parsePhone,
} from '../index.js';

for (const text of [
  '19440312',
  '1944.3.12',
  '1944-03-12',
  '1944. 3. 12.',
  '1944년 3월 12일',
  '１９４４０３１２',
]) {
  test(`parseDate accepts "${text}"`, () => assert.equal(parseDate(text), '1944-03-12'));
}

for (const text of ['', '440312', '1944312', '1944-02-30', '1944-13-01', '0044-03-12']) {
  test(`parseDate rejects "${text}"`, () => assert.equal(parseDate(text), null));
}

test('getSeoulDate changes at midnight in Seoul', () => {
  assert.equal(getSeoulDate('2027-01-08T14:59:59Z'), '2027-01-08');
  assert.equal(getSeoulDate('2027-01-08T15:00:00Z'), '2027-01-09');
});

test('calculateAge increases on the birthday', () => {
  assert.equal(calculateAge('1962-01-09', '2027-01-08'), 64);
  assert.equal(calculateAge('1962-01-09', '2027-01-09'), 65);
});

for (const text of ['01023456789', '+82 10-2345-6789', '+82 (0)10 2345 6789', '０１０.2345.6789']) {
  test(`parseMobilePhone accepts "${text}"`, () =>
    assert.equal(parseMobilePhone(text), '01023456789'));
}

for (const text of ['0101234123', '02-345-6789', '010-2345-678a']) {
  test(`parseMobilePhone rejects "${text}"`, () => assert.equal(parseMobilePhone(text), null));
}

for (const text of [
  '02-345-6789',
  '02-3456-7890',
  '063-234-5678',
  '010-2345-6789',
  '1577-1000',
  '080-123-4567',
]) {
  test(`formatPhone restores "${text}"`, () => assert.equal(formatPhone(parsePhone(text)), text));
}
