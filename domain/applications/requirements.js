// What the form asks for, given the answers so far.
import { calculateAge } from '../dates.js';
import { GUARDIAN_STATUSES, MAIL_ADDRESSEES, SIGNERS } from './formData.js';
import { parseResidentNumber } from './residentNumber.js';

const MIN_AGE_WITHOUT_DIAGNOSIS = 65;
const AGENT_TYPES_WITH_PROOF = ['dementiaCenterHead', 'designated'];

export function listGuardianStatuses({ filer }) {
  return GUARDIAN_STATUSES.filter((status) => status !== 'agent' || filer === 'agent');
}

function isGuardianTheAgent({ filer, guardian }) {
  return filer === 'agent' && guardian.status === 'agent';
}

/** The guardian can be the addressee only when also the agent. */
export function listMailAddressees(formData) {
  return isGuardianTheAgent(formData) ? MAIL_ADDRESSEES : ['applicant'];
}

/** Returns `{ registered, actual?, guardian? }`: the addresses that the form holds. */
export function getMailAddresses(formData) {
  const { applicant, agent, guardian } = formData;
  return {
    registered: applicant.registeredAddress,
    ...(!applicant.livesAtRegisteredAddress && { actual: applicant.actualAddress }),
    ...(isGuardianTheAgent(formData) && { guardian: agent.address }),
    ...(guardian.status === 'other' && { guardian: guardian.address }),
  };
}

/** Returns the signature lines that must be signed. The other line stays blank. */
export function listRequiredSigners({ filer, isApplicantUnableToSign }) {
  if (filer !== 'agent') return ['applicant'];
  return isApplicantUnableToSign ? ['agent'] : SIGNERS;
}

/** True if either the card or the resident number gives an age under 65. */
function isApplicantUnder65({ formData, card, today }) {
  return [card.birthDate, parseResidentNumber(formData.applicant.residentNumber)?.birthDate]
    .filter(Boolean)
    .some((birthDate) => calculateAge(birthDate, today) < MIN_AGE_WITHOUT_DIAGNOSIS);
}

/** Returns `{ kind, isRequired }` for each kind of attachment that the application accepts. */
export function listAttachmentRequirements(application) {
  const { type, changeType, formData } = application;
  const needsProof =
    formData.filer === 'agent' && AGENT_TYPES_WITH_PROOF.includes(formData.agent.type);
  return [
    { kind: 'identityDocument', isRequired: true },
    changeType !== 'benefit' && {
      kind: 'doctorNote',
      isRequired: type === 'first' && isApplicantUnder65(application),
    },
    { kind: 'supportingDocument', isRequired: needsProof },
  ].filter(Boolean);
}
