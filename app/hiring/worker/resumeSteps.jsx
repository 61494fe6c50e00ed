import { JOB_SERVICE_TYPES, MAX_EXPERIENCE_YEARS, normalizeResume } from '@naranhi/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, ChoiceList, FormField, Stepper } from '@/components';
import { buildServiceOption, useAreas } from '../../shared';
import { AreaListField } from '../areaFields';
import { formatYears } from '../labels';
import { ResumePreview } from './ResumePreviewScreen';

function IdentityStep({ control }) {
  const { t } = useTranslation();
  return (
    <Card>
      <FormField
        control={control}
        name="name"
        icon="person-outline"
        autoComplete="name"
        label={t('resumes.name')}
      />
      <FormField
        control={control}
        name="licenceNo"
        icon="ribbon-outline"
        inputMode="numeric"
        label={t('resumes.licenceNo')}
        hint={t('resumes.licenceNoHint')}
      />
      <FormField
        control={control}
        name="years"
        as={Stepper}
        min={0}
        max={MAX_EXPERIENCE_YEARS}
        formatValue={formatYears}
        label={t('resumes.years')}
      />
    </Card>
  );
}

function AreasStep({ control }) {
  return (
    <Card>
      <FormField control={control} name="areas" as={AreaListField} />
    </Card>
  );
}

function ServiceTypesStep({ control }) {
  const { t } = useTranslation();
  return (
    <FormField
      control={control}
      name="serviceTypes"
      as={ChoiceList}
      isMultiple
      accessibilityLabel={t('resumes.serviceTypes')}
      options={JOB_SERVICE_TYPES.map(buildServiceOption)}
    />
  );
}

function PreviewStep({ control }) {
  const { getAreaName } = useAreas();
  const resume = normalizeResume(useWatch({ control }));
  return <ResumePreview resume={{ ...resume, areaNames: resume.areas.map(getAreaName) }} />;
}

function VisibilityStep({ control }) {
  const { t } = useTranslation();
  const options = [
    {
      value: true,
      icon: 'eye',
      tone: 'green',
      label: t('resumes.show'),
      description: t('resumes.visibleDescription'),
    },
    {
      value: false,
      icon: 'eye-off',
      tone: 'gray',
      label: t('resumes.hide'),
      description: t('resumes.hiddenDescription'),
    },
  ];
  return (
    <FormField
      control={control}
      name="visible"
      as={ChoiceList}
      accessibilityLabel={t('resumes.steps.visibility.question')}
      options={options}
    />
  );
}

export const RESUME_STEPS = [
  { name: 'identity', fieldNames: ['name', 'licenceNo'], Content: IdentityStep },
  { name: 'areas', fieldNames: ['areas'], Content: AreasStep },
  { name: 'serviceTypes', fieldNames: ['serviceTypes'], Content: ServiceTypesStep },
  { name: 'preview', fieldNames: [], Content: PreviewStep },
  { name: 'visibility', fieldNames: [], Content: VisibilityStep },
];
