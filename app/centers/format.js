import { i18n } from '@/locales/i18n';

// Below this, the error of a neighborhood's point exceeds the distance itself.
const MIN_APPROXIMATE_METERS = 500;

export function formatDistance({ distanceMeters, isLocationExact }) {
  if (!isLocationExact && distanceMeters < MIN_APPROXIMATE_METERS) return i18n.t('centers.nearby');
  const distanceKm = Math.max(distanceMeters / 1000, 0.1);
  return i18n.t(isLocationExact ? 'centers.distance' : 'centers.approximateDistance', {
    distanceKm: distanceKm.toFixed(distanceKm < 10 ? 1 : 0),
  });
}

export function describeService(type) {
  return type === 'assistiveEquipment'
    ? i18n.t('centers.equipmentDescription')
    : i18n.t(`costs.serviceDescriptions.${type}`);
}
