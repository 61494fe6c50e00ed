import { useTranslation } from 'react-i18next';
import { Card, Heading, SegmentedControl } from '@/components';
import { DraftField } from '../form/fields';

export function HealthStep() {
  const { t } = useTranslation();
  const options = [
    { value: true, label: t('common.yes') },
    { value: false, label: t('common.no') },
  ];

  return ['hasInfectiousDisease', 'hasMentalIllness'].map((name) => (
    <Card key={name}>
      <Heading
        title={t(`applications.illnesses.${name}.label`)}
        description={t(`applications.illnesses.${name}.examples`)}
      />
      <DraftField
        name={name}
        as={SegmentedControl}
        accessibilityLabel={t(`applications.illnesses.${name}.label`)}
        columnCount={2}
        options={options}
      />
    </Card>
  ));
}
