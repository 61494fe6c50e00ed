import { formatWon } from '@/locales/format';

/** Returns the explanation of a violation or a condition of one of the services of `plan`. */
export function describeRule(t, { code, serviceIndex, minutes, maxUnitCount }, plan) {
  return t(`costs.rules.${code}`, {
    grade: t(`grades.${plan.grade}`),
    service: t(`serviceTypes.${plan.services[serviceIndex].serviceType}`),
    hours: minutes / 60,
    maxUnitCount,
  });
}

export function formatOutOfPocketTotal(t, cost) {
  return cost.isPriced ? formatWon(cost.outOfPocketTotal) : t('costs.notPriced');
}

/** Returns `{ label, value }` rows. An unpriced cost has the same rows, so the layout holds still. */
export function listCostRows(t, cost) {
  const userShareLabel = cost.isPriced
    ? t('costs.userShareWithRate', { percent: cost.userSharePercent })
    : t('costs.userShare');
  return [
    [t(cost.overCapFee > 0 ? 'costs.cappedTotalFee' : 'costs.totalFee'), cost.totalFee],
    [t('costs.insurerShare'), cost.insurerShare],
    [userShareLabel, cost.userShare],
    [t('costs.overCapFee'), cost.overCapFee],
  ].map(([label, amount]) => ({ label, value: cost.isPriced ? formatWon(amount) : '–' }));
}

/** Returns the text that is read aloud. */
export function describeCost(t, cost, plan) {
  const details = cost.isPriced
    ? listCostRows(t, cost).map(({ label, value }) => `${label} ${value}`)
    : cost.violations
        .filter(({ serviceIndex }) => serviceIndex !== undefined)
        .map((violation) => describeRule(t, violation, plan));
  return [t('costs.outOfPocketTotal'), formatOutOfPocketTotal(t, cost), ...details].join('\n');
}

export function describeFeeYear(t, { isPriced, violations, feeYear, feeStatus }, year) {
  if (violations.some(({ code }) => code === 'feeUnknown')) return t('costs.feeYear.unknown');
  if (!isPriced) return t('costs.feeYear.notPriced');
  return t(`costs.feeYear.${feeYear < year ? 'earlier' : feeStatus}`, { feeYear, year });
}
