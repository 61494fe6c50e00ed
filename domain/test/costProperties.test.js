import { test } from 'node:test';
import * as fc from 'fast-check';
import { BENEFIT_GRADES, calculateCost, PRICED_SERVICES, REDUCTION_CATEGORIES } from '../index.js';

const PROPERTY_OPTIONS = { seed: 20270101, numRuns: 3000 };

const serviceArbitraries = Object.entries(PRICED_SERVICES).map(
  ([serviceType, { feeVariants, maxUnitCount }]) =>
    fc.record({
      serviceType: fc.constant(serviceType),
      feeVariant: feeVariants.length > 0 ? fc.constantFrom(...feeVariants) : fc.constant(null),
      unitCount: fc.integer({ min: 0, max: maxUnitCount }),
    }),
);
const costArbitrary = fc
  .record({
    year: fc.integer({ min: 2026, max: 2028 }),
    grade: fc.constantFrom(...BENEFIT_GRADES),
    reductionCategory: fc.constantFrom(...REDUCTION_CATEGORIES),
    services: fc.array(fc.oneof(...serviceArbitraries), { minLength: 1, maxLength: 3 }),
  })
  .map((plan) => calculateCost(plan))
  .filter(({ isPriced }) => isPriced);

function assertForAnyCost(predicate) {
  fc.assert(fc.property(costArbitrary, predicate), PROPERTY_OPTIONS);
}

test('the shares add up to the total fee', () => {
  assertForAnyCost((cost) => cost.userShare + cost.insurerShare === cost.totalFee);
});

test('the family and the insurer together pay for every unit', () => {
  assertForAnyCost((cost) => cost.outOfPocketTotal + cost.insurerShare === cost.uncappedFee);
});

test('every amount is a non-negative integer', () => {
  assertForAnyCost(({ totalFee, insurerShare, userShare, overCapFee, outOfPocketTotal }) =>
    [totalFee, insurerShare, userShare, overCapFee, outOfPocketTotal].every(
      (amount) => Number.isInteger(amount) && amount >= 0,
    ),
  );
});

test("the user's share is a multiple of 10 won", () => {
  assertForAnyCost(({ userShare }) => userShare % 10 === 0);
});

test('the total fee never exceeds the monthly cap', () => {
  assertForAnyCost(({ totalFee, monthlyCap }) => monthlyCap === null || totalFee <= monthlyCap);
});
