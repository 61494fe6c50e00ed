export const FILERS = ['self', 'agent'];
export const SIGNERS = ['applicant', 'agent'];
/** The agent types that also state their relationship to the applicant. */
export const PERSONAL_AGENT_TYPES = ['family', 'relative', 'interestedParty'];
export const AGENT_TYPES = [
  ...PERSONAL_AGENT_TYPES,
  'welfareOfficial',
  'dementiaCenterHead',
  'designated',
];
export const GUARDIAN_STATUSES = ['agent', 'other', 'none'];
export const MAIL_ADDRESSEES = ['applicant', 'guardian'];
export const MAIL_ADDRESSES = ['registered', 'actual', 'guardian'];

export const MAX_RELATIONSHIP_LENGTH = 10;
export const MAX_CHANGE_REASON_LENGTH = 100;
/** A draft keeps text that is too long for the form, so that the user can shorten it later. */
export const MAX_DRAFT_TEXT_LENGTH = 500;

export const EMPTY_SIGNATURES = { applicant: null, agent: null };

const EMPTY_RESIDENT_NUMBER = { residentNumber: '', residentNumberConfirmation: '' };

export const EMPTY_FORM_DATA = {
  applicant: {
    name: '',
    ...EMPTY_RESIDENT_NUMBER,
    phone: '',
    registeredAddress: null,
    livesAtRegisteredAddress: true,
    actualAddress: null,
  },
  filer: null,
  agent: {
    name: '',
    ...EMPTY_RESIDENT_NUMBER,
    phone: '',
    address: null,
    relationship: '',
    type: null,
  },
  guardian: { status: null, name: '', relationship: '', phone: '', address: null },
  mail: { addressee: null, address: null },
  changeReason: '',
  hasInfectiousDisease: null,
  hasMentalIllness: null,
  isApplicantUnableToSign: false,
};

/** Returns `formData` with `changes`, which can hold a subset of each section's fields. */
export function mergeFormData(formData, changes = {}) {
  return {
    ...formData,
    ...changes,
    applicant: { ...formData.applicant, ...changes.applicant },
    agent: { ...formData.agent, ...changes.agent },
    guardian: { ...formData.guardian, ...changes.guardian },
    mail: { ...formData.mail, ...changes.mail },
  };
}

function splitPerson({ residentNumber, residentNumberConfirmation, ...otherFields }) {
  return [{ residentNumber, residentNumberConfirmation }, otherFields];
}

/** Returns `{ residentNumbers, otherFields }`, which `mergeFormData` joins again. */
export function splitResidentNumbers(formData) {
  const [applicantNumber, applicant] = splitPerson(formData.applicant);
  const [agentNumber, agent] = splitPerson(formData.agent);
  return {
    residentNumbers: { applicant: applicantNumber, agent: agentNumber },
    otherFields: { ...formData, applicant, agent },
  };
}

export function eraseResidentNumbers(formData) {
  return mergeFormData(formData, {
    applicant: EMPTY_RESIDENT_NUMBER,
    agent: EMPTY_RESIDENT_NUMBER,
  });
}

/** The actual address selects the district, and otherwise the registered one. */
export function getRoutingRegionCode({ applicant }) {
  const actualAddress = applicant.livesAtRegisteredAddress ? null : applicant.actualAddress;
  return (actualAddress ?? applicant.registeredAddress)?.regionCode ?? null;
}
