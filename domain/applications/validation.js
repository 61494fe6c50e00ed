import { getAddressError, MAX_NAME_LENGTH } from '../cards/familyCard.js';
import { collectFieldErrors, getSelectionError } from '../fieldErrors.js';
import { getPhoneError } from '../phone.js';
import { getTextError, removeSeparators } from '../text.js';
import { CHANGE_TYPES, getApplicationTypeError } from './applicationTypes.js';
import {
  AGENT_TYPES,
  FILERS,
  MAX_CHANGE_REASON_LENGTH,
  MAX_RELATIONSHIP_LENGTH,
  PERSONAL_AGENT_TYPES,
} from './formData.js';
import {
  getMailAddresses,
  listAttachmentRequirements,
  listGuardianStatuses,
  listMailAddressees,
  listRequiredSigners,
} from './requirements.js';
import { validateResidentNumber } from './residentNumber.js';

const FIELD_ERRORS_BY_NUMBER_ERROR = {
  invalid_format: 'invalid_resident_number',
  invalid_date: 'invalid_resident_birth_date',
};
const MISSING_ATTACHMENT_ERRORS = {
  identityDocument: 'identity_document_required',
  doctorNote: 'doctor_note_required',
  supportingDocument: 'agent_proof_required',
};

const getNameError = (name) => getTextError(name, { maxLength: MAX_NAME_LENGTH });
const getRelationshipError = (text) => getTextError(text, { maxLength: MAX_RELATIONSHIP_LENGTH });
const getLocationError = (location) => getAddressError(location ?? {});
const getAnswerError = (answer) => getSelectionError(answer, [true, false]);
const toDigits = (text) => removeSeparators(text ?? '');

/** A number issued since 2020-10-05 has no check digit, and is accepted when typed twice. */
function validatePerson(section, person) {
  const digits = toDigits(person.residentNumber);
  const confirmationDigits = toDigits(person.residentNumberConfirmation);
  const errorCode = digits ? validateResidentNumber(digits).errorCode : 'required';
  const isRetyped = errorCode === 'invalid_checksum' && confirmationDigits !== '';
  return {
    [`${section}.name`]: getNameError(person.name),
    [`${section}.residentNumber`]:
      !isRetyped && (FIELD_ERRORS_BY_NUMBER_ERROR[errorCode] ?? errorCode),
    [`${section}.residentNumberConfirmation`]:
      isRetyped && confirmationDigits !== digits && 'resident_number_mismatch',
    [`${section}.phone`]: getPhoneError(person.phone),
  };
}

function validateApplicant({ applicant }) {
  return {
    ...validatePerson('applicant', applicant),
    'applicant.registeredAddress': getLocationError(applicant.registeredAddress),
    'applicant.actualAddress':
      !applicant.livesAtRegisteredAddress && getLocationError(applicant.actualAddress),
  };
}

function validateAgent({ applicant, agent }) {
  const digits = toDigits(agent.residentNumber);
  const isApplicantNumber = digits !== '' && digits === toDigits(applicant.residentNumber);
  return {
    'agent.type': getSelectionError(agent.type, AGENT_TYPES),
    ...validatePerson('agent', agent),
    ...(isApplicantNumber && { 'agent.residentNumber': 'same_resident_number' }),
    'agent.relationship':
      PERSONAL_AGENT_TYPES.includes(agent.type) && getRelationshipError(agent.relationship),
    'agent.address': getLocationError(agent.address),
  };
}

function validateGuardian({ guardian }) {
  return {
    'guardian.name': getNameError(guardian.name),
    'guardian.relationship': getRelationshipError(guardian.relationship),
    'guardian.phone': getPhoneError(guardian.phone),
    'guardian.address': getLocationError(guardian.address),
  };
}

function validateFormData({ type, formData }) {
  const { filer, guardian, mail, changeReason } = formData;
  return {
    filer: getSelectionError(filer, FILERS),
    ...validateApplicant(formData),
    ...(filer === 'agent' && validateAgent(formData)),
    'guardian.status': getSelectionError(guardian.status, listGuardianStatuses(formData)),
    ...(guardian.status === 'other' && validateGuardian(formData)),
    'mail.addressee': getSelectionError(mail.addressee, listMailAddressees(formData)),
    'mail.address': getSelectionError(mail.address, Object.keys(getMailAddresses(formData))),
    changeReason:
      type === 'change' && getTextError(changeReason, { maxLength: MAX_CHANGE_REASON_LENGTH }),
    hasInfectiousDisease: getAnswerError(formData.hasInfectiousDisease),
    hasMentalIllness: getAnswerError(formData.hasMentalIllness),
  };
}

function validateAttachmentKinds(application) {
  const entries = listAttachmentRequirements(application)
    .filter(({ kind, isRequired }) => isRequired && !application.attachmentKinds.includes(kind))
    .map(({ kind }) => [`attachments.${kind}`, MISSING_ATTACHMENT_ERRORS[kind]]);
  return Object.fromEntries(entries);
}

function validateSignatures({ formData, signatures }) {
  const signers = listRequiredSigners(formData);
  const isCopied = signers.length > 1 && signatures.agent === signatures.applicant;
  const entries = signers.map((signer) => [
    `signatures.${signer}`,
    signatures[signer] ? isCopied && 'signature_copied' : 'signature_required',
  ]);
  return Object.fromEntries(entries);
}

/**
 * Validates `{ type, changeType, formData, signatures, attachmentKinds, card, today }` for sending.
 * A field name is `type`, `changeType`, a path in `formData`, `attachments.<kind>` or
 * `signatures.<signer>`.
 */
export function validateApplication(application) {
  const { type, changeType } = application;
  return collectFieldErrors({
    type: getApplicationTypeError(application),
    changeType: type === 'change' && getSelectionError(changeType, CHANGE_TYPES),
    ...validateFormData(application),
    ...validateAttachmentKinds(application),
    ...validateSignatures(application),
  });
}
