import { COPAYMENT_PERCENTS, isFacilityService, REDUCTION_CATEGORIES } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Card, SelectField } from '@/components';

export function ReductionField({ plan, onChange }) {
  const { t } = useTranslation();
  const setting = plan.services.some(isFacilityService) ? 'facility' : 'home';
  const options = REDUCTION_CATEGORIES.map((category) => ({
    value: category,
    label: t(`costs.reductions.${category}.label`, {
      percent: COPAYMENT_PERCENTS[category][setting],
    }),
    description: t(`costs.reductions.${category}.description`),
  }));

  return (
    <Card>
      <SelectField
        icon="pricetag-outline"
        label={t('costs.reduction')}
        hint={t('costs.reductionHint')}
        options={options}
        value={plan.reductionCategory}
        onChange={onChange}
      />
    </Card>
  );
}
