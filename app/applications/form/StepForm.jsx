import { hasFieldErrors, MAX_DRAFT_TEXT_LENGTH } from '@naranhi/domain';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components';
import { useDomainForm } from '@/hooks/useDomainForm';
import { useIdentityCheck } from '../attachments/useIdentityCheck';
import { hasSignature, useDraftWrites } from '../drafts/useDraftWrites';
import { STEP_COMPONENTS } from '../steps';
import { StepContext } from './StepContext';
import { StepScreen } from './StepScreen';

const STEPS_WITH_ERASED_VALUES = ['applicant', 'agent', 'attachments', 'signatures'];
const STEPS_WITHOUT_SIGNED_CONTENT = ['attachments', 'signatures'];

/** One step's fields. `stepErrors` show after Next, and `initialErrors` as soon as it opens. */
export function StepForm(props) {
  const { draft, card, step, progress, stepErrors, initialErrors, leadsToReview, onNext } = props;
  const { t } = useTranslation();
  const { saveField } = useDraftWrites();
  const identityCheck = useIdentityCheck(draft);
  const form = useDomainForm({ defaultValues: draft.formData, validate: () => stepErrors });
  const showsErrors = hasFieldErrors(form.formState.errors);
  const StepFields = STEP_COMPONENTS[step];

  const showInitialErrors = useEffectEvent(() =>
    form.showFieldErrors({ fieldErrors: initialErrors }),
  );
  useEffect(() => showInitialErrors(), []);

  // An answer, a signature or an attachment can each resolve an error that is on screen.
  const errorCount = Object.keys(stepErrors).length;
  const refreshErrors = useEffectEvent(() => {
    if (showsErrors) form.trigger();
  });
  useEffect(() => refreshErrors(), [draft, errorCount]);

  function setField(fieldName, input) {
    const value = typeof input === 'string' ? input.slice(0, MAX_DRAFT_TEXT_LENGTH) : input;
    form.setValue(fieldName, value);
    saveField(draft.id, fieldName, value);
    identityCheck.handleFieldChange(fieldName, value);
  }

  const footer = (
    <Button
      label={t(leadsToReview ? 'applications.form.review' : 'common.next')}
      onPress={form.handleSubmit(onNext)}
    />
  );

  return (
    <StepScreen draft={draft} card={card} step={step} progress={progress} footer={footer}>
      {draft.wasErased && STEPS_WITH_ERASED_VALUES.includes(step) && (
        <Notice tone="blue" icon="shield-checkmark" message={t('applications.erasure.resumed')} />
      )}
      <StepContext
        value={{ draft, card, control: form.control, clearErrors: form.clearErrors, setField }}
      >
        <StepFields />
      </StepContext>
      {hasSignature(draft) && !STEPS_WITHOUT_SIGNED_CONTENT.includes(step) && (
        <Notice icon="create-outline" message={t('applications.signatures.changeWarning')} />
      )}
    </StepScreen>
  );
}
