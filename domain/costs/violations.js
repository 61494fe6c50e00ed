import {
  BENEFIT_GRADES,
  isFacilityService,
  PRICED_SERVICE_TYPES,
  PRICED_SERVICES,
  REDUCTION_CATEGORIES,
  sumUnitCounts,
} from './careServices.js';
import rules from './feeRules.json' with { type: 'json' };

const EXCLUDING_AVAILABILITIES = ['notAllowed', 'familyRespiteOnly'];

function findInvalidServiceField({ serviceType, feeVariant, unitCount }) {
  if (!PRICED_SERVICE_TYPES.includes(serviceType)) return 'serviceType';

  const { feeVariants } = PRICED_SERVICES[serviceType];
  if (feeVariants.length > 0 && !feeVariants.includes(feeVariant)) return 'feeVariant';
  return Number.isInteger(unitCount) && unitCount >= 0 ? null : 'unitCount';
}

function findInvalidField({ year, grade, reductionCategory, services }) {
  if (!Number.isInteger(year)) return 'year';
  if (!BENEFIT_GRADES.includes(grade)) return 'grade';
  if (!REDUCTION_CATEGORIES.includes(reductionCategory)) return 'reductionCategory';
  if (!Array.isArray(services)) return 'services';
  return services.map(findInvalidServiceField).find(Boolean);
}

function findVisitLengthViolation(visit, allVisits, grade) {
  const { minMinutes, maxRegularMinutes, maxExtendedDaysPerMonth } =
    rules.homeVisitCareLimits[grade];
  const isExtended = ({ feeVariant }) => Number(feeVariant) > maxRegularMinutes;

  if (Number(visit.feeVariant) < minMinutes) return { code: 'visitTooShort', minutes: minMinutes };
  if (!isExtended(visit)) return null;
  if (maxExtendedDaysPerMonth === 0) return { code: 'visitTooLong', minutes: maxRegularMinutes };
  if (sumUnitCounts(allVisits.filter(isExtended)) <= maxExtendedDaysPerMonth) return null;
  return {
    code: 'tooManyExtendedVisits',
    minutes: maxRegularMinutes,
    maxUnitCount: maxExtendedDaysPerMonth,
  };
}

function findServiceViolation(service, { grade, services }) {
  const { serviceType } = service;
  const availability = rules.serviceAvailability[serviceType][grade];
  if (EXCLUDING_AVAILABILITIES.includes(availability)) return { code: availability };
  if (isFacilityService(service) && services.length > 1) return { code: 'facilityCombined' };

  const sameTypeServices = services.filter((other) => other.serviceType === serviceType);
  const { maxUnitCount } = PRICED_SERVICES[serviceType];
  if (sumUnitCounts(sameTypeServices) > maxUnitCount) return { code: 'tooManyUnits', maxUnitCount };

  if (serviceType !== 'homeVisitCare') return null;
  return findVisitLengthViolation(service, sameTypeServices, grade);
}

/** Returns why `plan` cannot be priced: at most one `{ code, serviceIndex }` per service. */
export function listViolations(plan) {
  const fieldName = findInvalidField(plan);
  if (fieldName) return [{ code: 'invalidInput', fieldName }];

  return plan.services.flatMap((service, serviceIndex) => {
    const violation = findServiceViolation(service, plan);
    return violation ? [{ ...violation, serviceIndex }] : [];
  });
}

/** Returns `{ code, serviceIndex }` for each service of a valid plan that has a precondition. */
export function listConditions({ grade, services }) {
  return services
    .map(({ serviceType }, serviceIndex) => ({
      code: rules.serviceAvailability[serviceType][grade],
      serviceIndex,
    }))
    .filter(({ code }) => code !== 'allowed');
}
