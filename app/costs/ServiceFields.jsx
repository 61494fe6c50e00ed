import { PRICED_SERVICE_TYPES, PRICED_SERVICES } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider, IconButton, SelectField, Stepper } from '@/components';
import { SERVICE_APPEARANCES } from '@/constants/serviceAppearances';
import { createService } from './useCarePlan';

function FeeVariantField({ service: { serviceType, feeVariant }, onChange }) {
  const { t } = useTranslation();
  const { feeVariants } = PRICED_SERVICES[serviceType];
  if (feeVariants.length === 0) return null;

  const label = t(`costs.variantLabels.${serviceType}`);
  const formatVariant = (variant) => t(`feeVariants.${serviceType}.${variant}`);
  if (serviceType === 'homeVisitCare') {
    return (
      <Stepper
        label={label}
        min={0}
        max={feeVariants.length - 1}
        value={feeVariants.indexOf(feeVariant)}
        formatValue={(index) => formatVariant(feeVariants[index])}
        onChange={(index) => onChange(feeVariants[index])}
      />
    );
  }
  const options = feeVariants.map((value) => ({ value, label: formatVariant(value) }));
  return <SelectField label={label} options={options} value={feeVariant} onChange={onChange} />;
}

/** `number` is the service's position among several, or null if it is the only one. */
export function ServiceFields({ service, number, onChange, onRemove, children }) {
  const { t } = useTranslation();
  const { serviceType, unitCount } = service;
  const typeOptions = PRICED_SERVICE_TYPES.map((value) => ({
    value,
    label: t(`serviceTypes.${value}`),
    description: t(`costs.serviceDescriptions.${value}`),
    ...SERVICE_APPEARANCES[value],
  }));

  return (
    <View className="gap-3">
      {number > 1 && <Divider />}
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <SelectField
            icon={`${SERVICE_APPEARANCES[serviceType].icon}-outline`}
            label={number ? t('costs.numberedService', { number }) : t('costs.service')}
            options={typeOptions}
            value={serviceType}
            onChange={(newType) => newType !== serviceType && onChange(createService(newType))}
          />
        </View>
        {number && (
          <View className="pb-1">
            <IconButton
              icon="trash-outline"
              background="gray"
              label={t('costs.removeService', { number })}
              onPress={onRemove}
            />
          </View>
        )}
      </View>
      <Stepper
        label={t('costs.daysPerMonth')}
        hint={t(`costs.dayLimits.${serviceType}`, { defaultValue: '' })}
        min={1}
        max={PRICED_SERVICES[serviceType].maxUnitCount}
        value={unitCount}
        formatValue={(dayCount) => t('costs.dayCount', { dayCount })}
        onChange={(newCount) => onChange({ ...service, unitCount: newCount })}
      />
      <FeeVariantField
        service={service}
        onChange={(feeVariant) => onChange({ ...service, feeVariant })}
      />
      {children}
    </View>
  );
}
