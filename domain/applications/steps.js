// Each step owns the field names that start with one of its prefixes. The first match wins.
const FIELD_PREFIXES_BY_STEP = {
  filer: ['filer', 'agent.type'],
  applicant: ['applicant.name', 'applicant.residentNumber', 'applicant.phone'],
  address: ['applicant.'],
  agent: ['agent.'],
  guardian: ['guardian.'],
  mail: ['mail.'],
  reason: ['changeReason'],
  health: ['hasInfectiousDisease', 'hasMentalIllness'],
  attachments: ['attachments'],
  signatures: ['signatures'],
  review: [],
};

export const FORM_STEPS = Object.keys(FIELD_PREFIXES_BY_STEP);

export function listFormSteps({ type, formData }) {
  const skippedSteps = [formData.filer === 'self' && 'agent', type !== 'change' && 'reason'];
  return FORM_STEPS.filter((step) => !skippedSteps.includes(step));
}

/** Returns the step that edits `fieldName`, or null for a field that no step edits. */
export function getFieldStep(fieldName) {
  const ownsField = (step) =>
    FIELD_PREFIXES_BY_STEP[step].some((prefix) => fieldName.startsWith(prefix));
  return FORM_STEPS.find(ownsField) ?? null;
}

export function selectStepErrors(fieldErrors, step) {
  const entries = Object.entries(fieldErrors);
  return Object.fromEntries(entries.filter(([fieldName]) => getFieldStep(fieldName) === step));
}

/** Returns the earliest step that has one of `fieldErrors`, or null. */
export function findFirstInvalidStep(fieldErrors) {
  const invalidSteps = Object.keys(fieldErrors).map(getFieldStep);
  return FORM_STEPS.find((step) => invalidSteps.includes(step)) ?? null;
}
