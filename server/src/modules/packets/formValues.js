import {
  formatPhone,
  formatResidentNumber,
  getFormTitle,
  listRequiredSigners,
  parsePhone,
  PERSONAL_AGENT_TYPES,
} from '@naranhi/domain';

/** Pasted text carries line breaks and invisible characters, which have no glyph. */
function cleanText(text) {
  return text
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[\s\p{Control}]+/gu, ' ')
    .trim();
}

function buildContactTexts(section, person) {
  return {
    [`${section}.name`]: person.name,
    [`${section}.phone`]: formatPhone(parsePhone(person.phone)),
  };
}

function buildApplicantTexts(applicant) {
  const registeredAddress = applicant.registeredAddress.address;
  const actualAddress = !applicant.livesAtRegisteredAddress && applicant.actualAddress.address;
  return {
    ...buildContactTexts('applicant', applicant),
    'applicant.residentNumber': formatResidentNumber(applicant.residentNumber),
    'applicant.registeredAddress': registeredAddress,
    'applicant.actualAddress': actualAddress !== registeredAddress && actualAddress,
  };
}

function buildAgentTexts(agent) {
  return {
    ...buildContactTexts('agent', agent),
    'agent.residentNumber': formatResidentNumber(agent.residentNumber),
    'agent.address': agent.address.address,
    'agent.relationship': PERSONAL_AGENT_TYPES.includes(agent.type) && agent.relationship,
  };
}

function buildGuardianTexts(guardian) {
  return {
    ...buildContactTexts('guardian', guardian),
    'guardian.address': guardian.address.address,
    'guardian.relationship': guardian.relationship,
  };
}

function buildTexts({ type, formData }, today) {
  const [year, month, day] = today.split('-').map((digits) => String(Number(digits)));
  const texts = {
    ...buildApplicantTexts(formData.applicant),
    ...(formData.filer === 'agent' && buildAgentTexts(formData.agent)),
    ...(formData.guardian.status === 'other' && buildGuardianTexts(formData.guardian)),
    changeReason: type === 'change' && formData.changeReason,
    year,
    month,
    day,
  };
  const printedEntries = Object.entries(texts).filter(([, text]) => text);
  return Object.fromEntries(printedEntries.map(([name, text]) => [name, cleanText(text)]));
}

/**
 * Returns what a valid `application` prints on the form: `texts` by field name, `choices` by
 * checkbox group and `signatures` by signer. A field that stays blank is absent.
 */
export function buildFormValues(application, today) {
  const { formData, signatures } = application;
  return {
    texts: buildTexts(application, today),
    choices: {
      title: getFormTitle(application),
      agentType: formData.filer === 'agent' ? formData.agent.type : null,
      hasGuardian: formData.guardian.status !== 'none',
      mailAddressee: formData.mail.addressee,
      mailAddress: formData.mail.address,
      hasInfectiousDisease: formData.hasInfectiousDisease,
      hasMentalIllness: formData.hasMentalIllness,
    },
    signatures: Object.fromEntries(
      listRequiredSigners(formData).map((signer) => [signer, signatures[signer]]),
    ),
  };
}
