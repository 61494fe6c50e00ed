import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, listSuggestions } from '../index.js';

const TODAY = '2027-01-09';
const UNGRADED_CARD = { grade: 'none', gradeExpiry: null };
const buildGradedCard = (daysUntilExpiry) => ({
  grade: '3',
  gradeExpiry: addDays(TODAY, daysUntilExpiry),
});

function listKinds(card, records) {
  const emptyRecords = { applications: [], matches: [], testResults: [] };
  return listSuggestions({ card, today: TODAY, ...emptyRecords, ...records }).map(
    ({ kind }) => kind,
  );
}

test('suggests applying, then the quick test, without a grade', () => {
  assert.deepEqual(listKinds(UNGRADED_CARD), ['apply', 'takeQuickTest']);
});

test('suggests the detailed test after a quick test', () => {
  assert.deepEqual(listKinds(UNGRADED_CARD, { testResults: [{ kind: 'quick' }] }), [
    'apply',
    'takeDetailedTest',
  ]);
});

test('suggests resuming a draft instead of applying', () => {
  const applications = [{ type: 'first', status: 'draft' }];

  assert.deepEqual(listKinds(UNGRADED_CARD, { applications }), ['resumeDraft', 'takeQuickTest']);
});

test('suggests applying again after a refusal', () => {
  const applications = [{ type: 'first', status: 'sent', decision: 'refused' }];

  assert.equal(listKinds(UNGRADED_CARD, { applications })[0], 'apply');
});

for (const [daysUntilExpiry, expectedKind] of [
  [60, 'resumeRenewal'],
  [10, 'resumeLateRenewal'],
  [-1, 'reapply'],
]) {
  test(`suggests ${expectedKind} for a renewal draft at ${daysUntilExpiry} days until expiry`, () => {
    const applications = [{ type: 'renewal', status: 'draft' }];

    assert.equal(listKinds(buildGradedCard(daysUntilExpiry), { applications })[0], expectedKind);
  });
}

for (const [daysSinceDelivery, expectedKind] of [
  [180, 'followUpApplication'],
  [181, 'renew'],
]) {
  test(`suggests ${expectedKind} ${daysSinceDelivery} days after a renewal without a result`, () => {
    const finishedAt = `${addDays(TODAY, -daysSinceDelivery)}T03:00:00.000Z`;
    const applications = [{ type: 'renewal', status: 'sent', finishedAt }];

    assert.equal(listKinds(buildGradedCard(60), { applications })[0], expectedKind);
  });
}

test('puts a failed application first', () => {
  const applications = [{ type: 'change', status: 'failed' }];

  assert.equal(listKinds(buildGradedCard(60), { applications })[0], 'resendApplication');
});

for (const [daysUntilExpiry, expectedKind] of [
  [91, 'findCenters'],
  [60, 'renew'],
  [10, 'renewLate'],
  [-1, 'reapply'],
]) {
  test(`suggests ${expectedKind} at ${daysUntilExpiry} days until expiry`, () => {
    assert.equal(listKinds(buildGradedCard(daysUntilExpiry))[0], expectedKind);
  });
}

test('asks for a missing expiry date', () => {
  assert.equal(listKinds({ grade: '3', gradeExpiry: null })[0], 'addExpiry');
});

test('omits the center search while a match is accepted', () => {
  assert.deepEqual(listKinds(buildGradedCard(300), { matches: [{ status: 'accepted' }] }), [
    'calculateCost',
  ]);
});

test('suggests a grade change when the estimate is more severe than the grade', () => {
  const testResults = [{ kind: 'detailed', estimate: '2' }];

  assert.equal(listKinds(buildGradedCard(300), { testResults })[0], 'changeGrade');
});
