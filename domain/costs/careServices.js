import { GRADES } from '../constants.js';
import rules from './feeRules.json' with { type: 'json' };

const MAX_DAYS_PER_MONTH = 31;

export const BENEFIT_GRADES = GRADES.filter((grade) => grade !== 'none');

/** The user's share in percent, by reduction category and then by `home` or `facility`. */
export const COPAYMENT_PERCENTS = rules.copaymentPercent;
export const REDUCTION_CATEGORIES = Object.keys(COPAYMENT_PERCENTS);

const defineService = (properties) => ({
  setting: 'home',
  feeVariants: [],
  isPricedByGrade: false,
  maxUnitCount: MAX_DAYS_PER_MONTH,
  ...properties,
});

/** The services that have a unit fee. A numeric fee variant is a band's lower bound in minutes. */
export const PRICED_SERVICES = {
  homeVisitCare: defineService({
    feeVariants: ['30', '60', '90', '120', '150', '180', '210', '240'],
  }),
  // One visit a week is at most 5 in a month.
  homeBathing: defineService({
    feeVariants: ['vehicleInside', 'vehicleAtHome', 'noVehicle'],
    maxUnitCount: 5,
  }),
  homeNursing: defineService({ feeVariants: ['15', '30', '60'] }),
  dayNightCare: defineService({
    feeVariants: ['hours3To6', 'hours6To8', 'hours8To10', 'hours10To13', 'hoursOver13'],
    isPricedByGrade: true,
  }),
  shortStay: defineService({ isPricedByGrade: true, maxUnitCount: 9 }),
  nursingHome: defineService({ setting: 'facility', isPricedByGrade: true }),
  groupHome: defineService({ setting: 'facility', isPricedByGrade: true }),
};
export const PRICED_SERVICE_TYPES = Object.keys(PRICED_SERVICES);

export function isFacilityService({ serviceType }) {
  return PRICED_SERVICES[serviceType].setting === 'facility';
}

export function sumUnitCounts(services) {
  return services.reduce((total, { unitCount }) => total + unitCount, 0);
}
