import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listCardMismatches, maskResidentNumber, validateResidentNumber } from '../index.js';

// Fixed values only: distributing a resident number generator is an offence.
const CASES = [
  ['400315-2999916', null],
  ['380701-1999901', null],
  ['380701-1999990', null],
  ['400315-6999910', null],
  ['4003152999916', null],
  [' 400315 – 2999916 ', null],
  ['４００３１５－２９９９９１６', null],
  ['400315-2999917', 'invalid_checksum'],
  ['400230-2999911', 'invalid_date'],
  ['000229-1999990', 'invalid_date'],
  ['400315-29999', 'invalid_format'],
  ['400315-29999160', 'invalid_format'],
  ['400315-9999916', 'invalid_format'],
  ['400315-2******', 'invalid_format'],
  ['', 'invalid_format'],
];

for (const [text, errorCode] of CASES) {
  test(`validateResidentNumber returns ${errorCode} for "${text}"`, () => {
    assert.deepEqual(validateResidentNumber(text), { isValid: errorCode === null, errorCode });
  });
}

test('masks the last six digits', () => {
  assert.equal(maskResidentNumber('4003152999916'), '400315-2******');
});

test('reports no mismatch for a number that agrees with the card', () => {
  const card = { birthDate: '1940-03-15', sex: 'female' };

  assert.deepEqual(listCardMismatches('400315-2999916', card), []);
});

test('reports a birth date and a sex that differ from the card', () => {
  const card = { birthDate: '1940-03-15', sex: 'female' };

  assert.deepEqual(listCardMismatches('380701-1999901', card), ['birthDate', 'sex']);
});
