import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getAppealDeadline,
  getDecisionDates,
  listTimelineSteps,
  validateDecision,
  validateVisit,
} from '../index.js';

const dates = { sentDate: '2027-01-09', today: '2027-01-20' };

function listSteps({ delivery, followUp }) {
  return listTimelineSteps({ delivery: { status: 'sent', ...delivery }, followUp, ...dates });
}

test('a decision is expected after 30 days, and can be extended to 60', () => {
  assert.deepEqual(getDecisionDates('2027-01-09'), {
    expectedDate: '2027-02-08',
    extendedDate: '2027-03-10',
  });
});

test('an appeal is possible for 90 days after the result is learned', () => {
  assert.equal(getAppealDeadline('2027-02-01'), '2027-05-02');
});

for (const [visitDate, expectedErrorCode] of [
  ['2027년 1월 9일', undefined],
  ['', 'required'],
  ['20270230', 'invalid_date'],
  ['20270108', 'date_before_application'],
  ['20280115', 'visit_date_too_late'],
]) {
  test(`the visit date "${visitDate}" gives ${expectedErrorCode ?? 'no error'}`, () => {
    assert.equal(validateVisit({ visitDate }, dates).visitDate, expectedErrorCode);
  });
}

test('a result cannot be learned in the future', () => {
  const values = { decision: 'refused', decisionDate: '2027.1.21' };

  assert.deepEqual(validateDecision(values, dates), { decisionDate: 'date_in_future' });
});

test('a granted grade cannot expire before the application', () => {
  const values = {
    decision: 'granted',
    decisionDate: '20270120',
    grade: '3',
    gradeExpiry: '20260310',
  };

  assert.deepEqual(validateDecision(values, dates), { gradeExpiry: 'date_before_application' });
});

for (const [situation, facts, expectedName] of [
  ['while the fax is queued', { delivery: { status: 'queued' } }, 'fax'],
  ['after delivery', {}, 'receipt'],
  ['after the receipt call', { followUp: { isReceiptConfirmed: true } }, 'visit'],
  ['on the day of the visit', { followUp: { visitDate: '2027-01-20' } }, 'visit'],
  ['after the visit', { followUp: { visitDate: '2027-01-19' } }, 'doctorNote'],
  [
    'after a failed note',
    { followUp: { visitDate: '2027-01-19', doctorNotes: [{ status: 'failed' }] } },
    'doctorNote',
  ],
  [
    'after a faxed note',
    { followUp: { visitDate: '2027-01-19', doctorNotes: [{ status: 'sent' }] } },
    'decision',
  ],
  [
    'after the visit, with an attached note',
    { delivery: { hasDoctorNote: true }, followUp: { visitDate: '2027-01-19' } },
    'decision',
  ],
]) {
  test(`the current step is ${expectedName} ${situation}`, () => {
    assert.equal(listSteps(facts).find(({ state }) => state === 'current').name, expectedName);
  });
}

test('a decision completes every step', () => {
  const steps = listSteps({ followUp: { decision: 'granted' } });

  assert.deepEqual(
    steps.map(({ state }) => state),
    Array(5).fill('done'),
  );
});

test("a benefit change has no doctor's note step", () => {
  const steps = listSteps({ delivery: { changeType: 'benefit' } });

  assert.deepEqual(
    steps.map(({ name }) => name),
    ['fax', 'receipt', 'visit', 'decision'],
  );
});
