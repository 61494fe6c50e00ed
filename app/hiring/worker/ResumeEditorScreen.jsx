import { validateResume } from '@naranhi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Heading, ReadAloudButton } from '@/components';
import { saveResume } from '@/services/resumeService';
import { FormScreen, RecordScreen, useServerForm } from '../../shared';
import { useOwnResume } from '../queries';
import { RESUME_STEPS } from './resumeSteps';

const EMPTY_RESUME = {
  name: '',
  licenceNo: '',
  years: 0,
  areas: [],
  serviceTypes: [],
  visible: false,
};

function validateStep(step, values) {
  const fieldErrors = Object.entries(validateResume(values));
  return Object.fromEntries(fieldErrors.filter(([name]) => step.fieldNames.includes(name)));
}

function ResumeForm({ steps, defaultValues }) {
  const { t } = useTranslation();
  const [stepIndex, setStepIndex] = useState(0);
  const step = steps[stepIndex];
  const isLastStep = stepIndex === steps.length - 1;
  const form = useServerForm({
    defaultValues,
    validate: (values) => validateStep(step, values),
    saveValues: saveResume,
    savedMessage: t('resumes.saved'),
  });
  const question = t(`resumes.steps.${step.name}.question`);
  const description = t(`resumes.steps.${step.name}.description`);

  return (
    <FormScreen
      form={form}
      title={t('resumes.title')}
      headerAction={<ReadAloudButton text={`${question} ${description}`} />}
      progress={steps.length > 1 ? { current: stepIndex + 1, total: steps.length } : undefined}
      submitLabel={isLastStep ? t('common.save') : t('common.next')}
      onSubmit={isLastStep ? form.submitForm : form.handleSubmit(() => setStepIndex(stepIndex + 1))}
      onBack={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined}
    >
      <Heading variant="question" title={question} description={description} />
      <step.Content control={form.control} />
    </FormScreen>
  );
}

/** Asks every step, or only the step `stepName` of an existing résumé. */
export function ResumeEditorScreen({ route }) {
  const stepName = route.params?.stepName;
  const { t } = useTranslation();
  const query = useOwnResume();
  if (!query.data) return <RecordScreen title={t('resumes.title')} query={query} />;

  const steps = RESUME_STEPS.filter(({ name }) => !stepName || name === stepName);
  return <ResumeForm steps={steps} defaultValues={query.data.resume ?? EMPTY_RESUME} />;
}
