import { PRICED_SERVICES } from '@naranhi/domain';

/** A section of a fee table is `monthlyCap` or a service type. */
export function getSectionLabel(t, section) {
  return section === 'monthlyCap' ? t('costs.cap.amount') : t(`serviceTypes.${section}`);
}

/** `key` is a fee variant or a grade. */
export function getFeeKeyLabel(t, section, key) {
  const isFeeVariant = PRICED_SERVICES[section]?.feeVariants.includes(key);
  return t(isFeeVariant ? `feeVariants.${section}.${key}` : `grades.${key}`);
}
