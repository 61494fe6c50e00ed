import { isFacilityService, PRICED_SERVICE_TYPES } from '@naranhi/domain';
import { useState } from 'react';

const TYPICAL_USAGE = {
  homeVisitCare: { feeVariant: '180', unitCount: 20 },
  homeBathing: { feeVariant: 'vehicleInside', unitCount: 4 },
  homeNursing: { feeVariant: '30', unitCount: 4 },
  dayNightCare: { feeVariant: 'hours8To10', unitCount: 12 },
  shortStay: { feeVariant: null, unitCount: 5 },
  nursingHome: { feeVariant: null, unitCount: 30 },
  groupHome: { feeVariant: null, unitCount: 30 },
};

export function createService(serviceType) {
  return { serviceType, ...TYPICAL_USAGE[serviceType] };
}

/** Day and night care is the only service that the cognitive grade regularly covers. */
function getDefaultServiceType(grade, requestedType) {
  if (PRICED_SERVICE_TYPES.includes(requestedType)) return requestedType;
  return grade === 'cognitive' ? 'dayNightCare' : 'homeVisitCare';
}

/** Holds the calculator's input. A field follows its default until the user edits it. */
export function useCarePlan({ defaultGrade, requestedServiceType }) {
  const [edits, setEdits] = useState({});
  const {
    grade = defaultGrade,
    reductionCategory = 'standard',
    services = [createService(getDefaultServiceType(defaultGrade, requestedServiceType))],
  } = edits;
  const updatePlan = (changes) => setEdits({ ...edits, ...changes });
  const unusedHomeService = PRICED_SERVICE_TYPES.map(createService)
    .filter((service) => !isFacilityService(service))
    .find(({ serviceType }) => services.every((service) => service.serviceType !== serviceType));

  return {
    plan: { grade, reductionCategory, services },
    updatePlan,
    canAddService: Boolean(unusedHomeService) && !services.some(isFacilityService),
    addService: () => updatePlan({ services: [...services, unusedHomeService] }),
    replaceService: (serviceIndex, newService) =>
      updatePlan({
        services: services.map((service, index) => (index === serviceIndex ? newService : service)),
      }),
    removeService: (serviceIndex) =>
      updatePlan({ services: services.filter((_, index) => index !== serviceIndex) }),
  };
}
