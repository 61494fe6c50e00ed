import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getRenewalStatus,
  getRenewalWindow,
  normalizeFamilyCard,
  validateFamilyCard,
} from '../index.js';

const TODAY = '2027-01-09';
const card = {
  name: '김순자',
  birthDate: '19440312',
  sex: 'female',
  relation: 'mother',
  address: '서울특별시 종로구 효자동 1',
  regionCode: '11110',
  grade: '3',
  gradeExpiry: '2027-03-10',
};

test('accepts a complete card', () => {
  assert.deepEqual(validateFamilyCard(card, TODAY), {});
});

test('accepts a grade without an expiry date', () => {
  assert.deepEqual(validateFamilyCard({ ...card, gradeExpiry: '' }, TODAY), {});
});

test('rejects an address without a region code', () => {
  assert.deepEqual(validateFamilyCard({ ...card, regionCode: null }, TODAY), {
    address: 'address_not_selected',
  });
});

test('drops the expiry date of a card without a grade', () => {
  assert.equal(normalizeFamilyCard({ ...card, grade: 'none' }).gradeExpiry, null);
});

const EXPECTED_RENEWAL_STATUSES = [
  [91, 'notOpen'],
  [90, 'open'],
  [30, 'open'],
  [29, 'late'],
  [0, 'late'],
  [-1, 'expired'],
];

for (const [daysUntilExpiry, expectedStatus] of EXPECTED_RENEWAL_STATUSES) {
  test(`renewal is ${expectedStatus} at ${daysUntilExpiry} days until expiry`, () => {
    assert.equal(getRenewalStatus(daysUntilExpiry), expectedStatus);
  });
}

test('the renewal window runs from 90 to 30 days before expiry', () => {
  const { openingDate, closingDate } = getRenewalWindow(card, TODAY);

  assert.deepEqual([openingDate, closingDate], ['2026-12-10', '2027-02-08']);
});
