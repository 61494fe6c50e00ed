import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUNDLED_FEE_TABLES, calculateCost, mapFees, UNKNOWN_FEES } from '../index.js';
import vectors from './vectors/fees.json' with { type: 'json' };

/** Each of `services` is `[serviceType, feeVariant, unitCount]`. */
function buildPlan(grade, ...services) {
  return {
    year: 2027,
    grade,
    reductionCategory: 'standard',
    services: services.map(([serviceType, feeVariant, unitCount]) => ({
      serviceType,
      feeVariant,
      unitCount,
    })),
  };
}

function assertIncludes(actual, expected) {
  assert.deepEqual(actual, { ...actual, ...expected });
}

const VISIT_PLAN = buildPlan('3', ['homeVisitCare', '180', 20]);

vectors.forEach(({ origin, input, expected }, index) => {
  test(`matches ${origin} fee vector ${index}`, () => {
    assertIncludes(calculateCost(input), expected);
  });
});

test('combines home services under one cap', () => {
  const plan = buildPlan('3', ['homeVisitCare', '180', 22], ['homeBathing', 'vehicleInside', 4]);

  assertIncludes(calculateCost(plan), { totalFee: 1_586_300, overCapFee: 84_440 });
});

test('raises the cap from the 15th day of 8-hour day care', () => {
  const getCap = (dayCount) =>
    calculateCost(buildPlan('1', ['dayNightCare', 'hours8To10', dayCount])).monthlyCap;

  assert.deepEqual([getCap(14), getCap(15)], [2_891_400, 3_180_540]);
});

test('calculates wholly with 2026 when one 2027 fee is unknown', () => {
  const plan = buildPlan('3', ['homeVisitCare', '180', 10], ['shortStay', null, 2]);

  assertIncludes(calculateCost(plan), { feeYear: 2026, totalFee: 696_900, monthlyCap: 1_528_200 });
});

test('uses the previous year while a new year has no amounts', () => {
  const newTable = { year: 2028, status: 'announced', fees: UNKNOWN_FEES };

  const cost = calculateCost({ ...VISIT_PLAN, year: 2028 }, [...BUNDLED_FEE_TABLES, newTable]);

  assert.equal(cost.feeYear, 2027);
});

test('does not price a year that precedes every table', () => {
  const { violations } = calculateCost({ ...VISIT_PLAN, year: 2025 });

  assert.deepEqual(violations, [{ code: 'feeUnknown' }]);
});

test('uses the given tables in place of the bundled ones', () => {
  const fees = { ...mapFees(UNKNOWN_FEES, () => 2_000_000), homeVisitCare: { 180: 60_000 } };

  const cost = calculateCost(VISIT_PLAN, [{ year: 2027, status: 'promulgated', fees }]);

  assertIncludes(cost, { totalFee: 1_200_000, feeStatus: 'promulgated' });
});

test('prices facility care for grade 3, on condition of committee approval', () => {
  assertIncludes(calculateCost(buildPlan('3', ['groupHome', null, 30])), {
    totalFee: 1_982_400,
    conditions: [{ code: 'requiresCommitteeApproval', serviceIndex: 0 }],
  });
});

test('prices four extended visits for grade 3', () => {
  assert.equal(calculateCost(buildPlan('3', ['homeVisitCare', '240', 4])).totalFee, 290_960);
});

for (const [code, grade, ...services] of [
  ['notAllowed', 'cognitive', ['nursingHome', null, 30]],
  ['familyRespiteOnly', 'cognitive', ['homeVisitCare', '180', 1]],
  ['facilityCombined', '1', ['nursingHome', null, 20], ['homeNursing', '30', 1]],
  ['tooManyUnits', '1', ['homeBathing', 'noVehicle', 6]],
  ['tooManyUnits', '1', ['shortStay', null, 5], ['shortStay', null, 5]],
  ['tooManyUnits', '1', ['nursingHome', null, 32]],
  ['visitTooShort', '5', ['homeVisitCare', '90', 1]],
  ['visitTooLong', '5', ['homeVisitCare', '210', 1]],
  ['tooManyExtendedVisits', '3', ['homeVisitCare', '210', 5]],
]) {
  test(`grade ${grade} with ${JSON.stringify(services)} gives ${code} and no amount`, () => {
    const { violations, totalFee } = calculateCost(buildPlan(grade, ...services));

    assert.deepEqual([violations[0].code, totalFee], [code, undefined]);
  });
}

for (const [fieldName, plan] of [
  ['grade', { ...VISIT_PLAN, grade: 'none' }],
  ['reductionCategory', { ...VISIT_PLAN, reductionCategory: 'half' }],
  ['serviceType', buildPlan('3', ['assistiveEquipment', null, 1])],
  ['feeVariant', buildPlan('3', ['homeVisitCare', '45', 1])],
  ['unitCount', buildPlan('3', ['homeVisitCare', '60', -1])],
]) {
  test(`names an invalid ${fieldName}`, () => {
    assert.deepEqual(calculateCost(plan).violations, [{ code: 'invalidInput', fieldName }]);
  });
}
