import {
  COPAYMENT_PERCENTS,
  isFacilityService,
  PRICED_SERVICES,
  sumUnitCounts,
} from './careServices.js';
import rules from './feeRules.json' with { type: 'json' };
import { BUNDLED_FEE_TABLES } from './feeTable.js';
import { listConditions, listViolations } from './violations.js';

const USER_SHARE_ROUNDING_WON = 10;

function getUnitFee(fees, grade, { serviceType, feeVariant }) {
  const { feeVariants, isPricedByGrade } = PRICED_SERVICES[serviceType];
  const entry = feeVariants.length > 0 ? fees[serviceType][feeVariant] : fees[serviceType];
  return isPricedByGrade ? entry[grade] : entry;
}

/** Returns the latest table up to `year` that has every amount which the plan needs. */
function findFeeTable(feeTables, { year, grade, services }, isCapped) {
  const hasNeededAmounts = ({ fees }) =>
    (!isCapped || fees.monthlyCap[grade] !== null) &&
    services.every((service) => getUnitFee(fees, grade, service) !== null);

  return feeTables
    .filter((feeTable) => feeTable.year <= year)
    .sort((first, second) => second.year - first.year)
    .find(hasNeededAmounts);
}

function getCapUpliftPercent({ grade, services }) {
  const { minDayCount, feeVariants, percentByGrade } = rules.dayCareCapUplift;
  const qualifyingServices = services.filter(
    ({ serviceType, feeVariant }) =>
      serviceType === 'dayNightCare' && feeVariants.includes(feeVariant),
  );
  return sumUnitCounts(qualifyingServices) >= minDayCount ? percentByGrade[grade] : 0;
}

function calculateAmounts(fees, plan, isCapped) {
  const { grade, reductionCategory, services } = plan;
  const uncappedFee = services.reduce(
    (total, service) => total + getUnitFee(fees, grade, service) * service.unitCount,
    0,
  );
  const capUpliftPercent = getCapUpliftPercent(plan);
  const monthlyCap = isCapped
    ? Math.floor((fees.monthlyCap[grade] * (100 + capUpliftPercent)) / 100)
    : null;
  const totalFee = Math.min(uncappedFee, monthlyCap ?? Infinity);
  const overCapFee = uncappedFee - totalFee;

  const userSharePercent = COPAYMENT_PERCENTS[reductionCategory][isCapped ? 'home' : 'facility'];
  const exactUserShare = (totalFee * userSharePercent) / 100;
  const userShare = Math.floor(exactUserShare / USER_SHARE_ROUNDING_WON) * USER_SHARE_ROUNDING_WON;

  return {
    totalFee,
    insurerShare: totalFee - userShare,
    userShare,
    overCapFee,
    outOfPocketTotal: userShare + overCapFee,
    userSharePercent,
    uncappedFee,
    monthlyCap,
    capUpliftPercent,
  };
}

/**
 * Prices one month of `plan`, in integer won. `plan` is `{ year, grade, reductionCategory,
 * services }`, and a service is `{ serviceType, feeVariant, unitCount }`.
 * A plan that the rules exclude has no amounts: `isPriced` is false, and `violations` says why.
 */
export function calculateCost(plan, feeTables = BUNDLED_FEE_TABLES) {
  const violations = listViolations(plan);
  if (violations.length > 0) return { isPriced: false, violations, conditions: [] };

  const isCapped = !plan.services.some(isFacilityService);
  const feeTable = findFeeTable(feeTables, plan, isCapped);
  if (!feeTable) return { isPriced: false, violations: [{ code: 'feeUnknown' }], conditions: [] };

  return {
    isPriced: true,
    violations,
    conditions: listConditions(plan),
    feeYear: feeTable.year,
    feeStatus: feeTable.status,
    ...calculateAmounts(feeTable.fees, plan, isCapped),
  };
}
