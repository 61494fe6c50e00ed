import { BENEFIT_GRADES } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components';

/** While `value` is the known grade, the label says where that grade comes from. */
export function GradeField({ value, knownGrade, cardName, onChange }) {
  const { t } = useTranslation();
  const source = value === knownGrade.grade ? knownGrade.source : 'example';
  const options = BENEFIT_GRADES.map((grade) => ({
    value: grade,
    label: grade === 'cognitive' ? t('costs.cognitiveGrade') : grade,
    accessibilityLabel: t(`grades.${grade}`),
  }));

  return (
    <SegmentedControl
      label={t(`costs.gradeLabels.${source}`, { name: cardName })}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
