import { createRequiredContext } from '@/contexts/createRequiredContext';

/** The value is `{ draft, card, control, clearErrors, setField(fieldName, value) }`. */
export const [StepContext, useStepContext] = createRequiredContext('StepForm');
