import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  BUNDLED_FEE_TABLES,
  mapFees,
  parseFee,
  UNKNOWN_FEES,
  validateTypedFees,
} from '../index.js';

for (const text of ['59190', ' 59,190 원', '₩59,190', '５９，１９０', '59 190']) {
  test(`parses the fee "${text}"`, () => {
    assert.equal(parseFee(text), 59_190);
  });
}

for (const text of ['-59190', '5919.5', '59,19', '999', '20000001', '오만원']) {
  test(`rejects the fee "${text}"`, () => {
    const fieldErrors = validateTypedFees({ dayNightCare: { hours3To6: { 1: text } } });

    assert.deepEqual(fieldErrors, { 'dayNightCare.hours3To6.1': 'invalid_fee' });
  });
}

test('accepts a blank fee, which is an unknown amount', () => {
  assert.deepEqual(validateTypedFees({ shortStay: { 1: ' ' } }), {});
});

for (const { year, fees } of BUNDLED_FEE_TABLES.slice(1)) {
  test(`the bundled table of ${year} has the keys of the first table`, () => {
    const blankFees = mapFees(fees, () => null);

    assert.deepEqual(blankFees, UNKNOWN_FEES);
  });
}
