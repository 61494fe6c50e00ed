import {
  ATTACHMENT_KINDS,
  findFirstInvalidStep,
  listFormSteps,
  selectStepErrors,
  validateApplication,
} from '@naranhi/domain';
import { usePreventRemove, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useToday } from '@/hooks/useToday';
import { useAttachments } from '../attachments/useAttachments';
import { useIdentityCheck } from '../attachments/useIdentityCheck';
import { useDraftWrites } from '../drafts/useDraftWrites';
import { ReviewStep } from '../review/ReviewStep';
import { StepForm } from './StepForm';

function useDraftErrors(draft, card) {
  const today = useToday();
  const { data, attachmentKinds, refusedUploads } = useAttachments(draft.id);
  const identityCheck = useIdentityCheck(draft);
  return {
    ...validateApplication({
      ...draft,
      // Until the attachments load, none counts as missing. The server checks them at the review.
      attachmentKinds: data ? attachmentKinds : ATTACHMENT_KINDS,
      card,
      today,
    }),
    ...(identityCheck.isPending && { 'attachments.unconfirmed': 'identity_document_unconfirmed' }),
    ...(refusedUploads.length > 0 && { 'attachments.refused': 'refused_file_remains' }),
  };
}

/** Shows the draft's current step, and decides which step follows it. */
export function DraftEditor({ draft, card }) {
  const navigation = useNavigation();
  const { saveStep } = useDraftWrites();
  const fieldErrors = useDraftErrors(draft, card);
  // Not null while the user corrects a step and then returns to the review.
  const [correction, setCorrection] = useState(null);

  const steps = listFormSteps(draft);
  const stepIndex = Math.max(steps.indexOf(draft.step), 0);
  const step = steps[stepIndex];
  const previousStep = correction ? 'review' : steps[stepIndex - 1];
  const nextStep = correction ? 'review' : steps[stepIndex + 1];

  function openStep(newStep) {
    setCorrection(null);
    saveStep(draft.id, newStep);
  }

  function correctStep(newStep, errorsToShow) {
    setCorrection({ fieldErrors: selectStepErrors(errorsToShow, newStep) });
    saveStep(draft.id, newStep);
  }

  function openNextStep() {
    const invalidStep = nextStep === 'review' && findFirstInvalidStep(fieldErrors);
    if (!invalidStep) openStep(nextStep);
    // The signature step explains why it asks again, so it opens without errors.
    else correctStep(invalidStep, invalidStep === 'signatures' ? {} : fieldErrors);
  }

  // The header's and Android's back buttons open the previous step.
  usePreventRemove(Boolean(previousStep), ({ data: { action } }) => {
    if (action.type === 'GO_BACK') openStep(previousStep);
    else navigation.dispatch(action);
  });

  const stepProps = { draft, card, progress: { current: stepIndex + 1, total: steps.length } };
  if (step === 'review') {
    return <ReviewStep {...stepProps} fieldErrors={fieldErrors} onCorrect={correctStep} />;
  }
  return (
    <StepForm
      key={step}
      {...stepProps}
      step={step}
      stepErrors={selectStepErrors(fieldErrors, step)}
      initialErrors={correction?.fieldErrors}
      leadsToReview={nextStep === 'review'}
      onNext={openNextStep}
    />
  );
}
