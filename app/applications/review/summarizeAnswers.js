import {
  ATTACHMENT_KINDS,
  formatPhone,
  listFormSteps,
  listRequiredSigners,
  maskResidentNumber,
  parsePhone,
  PERSONAL_AGENT_TYPES,
} from '@naranhi/domain';

function summarizePerson({ name, relationship, residentNumber, phone, address }) {
  const phoneDigits = parsePhone(phone ?? '');
  return [
    name && relationship ? `${name} (${relationship})` : name,
    residentNumber && maskResidentNumber(residentNumber),
    phoneDigits ? formatPhone(phoneDigits) : phone,
    address?.address,
  ];
}

// Each returns the lines of one step's answers. Falsy lines are dropped.
const SUMMARIZERS_BY_STEP = {
  filer: ({ formData: { filer, agent } }, t) => [
    filer && t(`applications.filers.${filer}.label`),
    filer === 'agent' && agent.type && t(`applications.agentTypes.${agent.type}.label`),
  ],
  applicant: ({ formData }) => summarizePerson(formData.applicant),
  address: ({ formData: { applicant } }, t) => [
    applicant.registeredAddress?.address,
    !applicant.livesAtRegisteredAddress &&
      `${t('applications.addresses.actual')}: ${applicant.actualAddress?.address ?? '–'}`,
  ],
  agent: ({ formData: { agent } }) =>
    summarizePerson({
      ...agent,
      relationship: PERSONAL_AGENT_TYPES.includes(agent.type) && agent.relationship,
    }),
  guardian: ({ formData: { guardian } }, t) =>
    guardian.status === 'other'
      ? summarizePerson(guardian)
      : [guardian.status && t(`applications.guardianStatuses.${guardian.status}`)],
  mail: ({ formData: { mail } }, t) => [
    mail.addressee && t(`applications.review.addressees.${mail.addressee}`),
    mail.address && t(`applications.addresses.${mail.address}`),
  ],
  reason: ({ formData }) => [formData.changeReason],
  health: ({ formData }, t) => [
    ['hasInfectiousDisease', 'hasMentalIllness']
      .filter((name) => formData[name] !== null)
      .map((name) => t(`applications.illnesses.${name}.${formData[name] ? 'present' : 'absent'}`))
      .join('\n'),
  ],
  attachments: ({ attachmentKinds }, t) => [
    ATTACHMENT_KINDS.map((kind) => [kind, attachmentKinds.filter((other) => other === kind).length])
      .filter(([, fileCount]) => fileCount > 0)
      .map(([kind, fileCount]) => t(`applications.review.attachments.${kind}`, { fileCount }))
      .join(' · '),
  ],
  signatures: ({ formData, signatures }, t) => [
    listRequiredSigners(formData)
      .filter((signer) => signatures[signer])
      .map((signer) => t(`applications.signatures.${signer}.signed`))
      .join('\n'),
    !listRequiredSigners(formData).includes('applicant') && t('applications.signatures.unable'),
  ],
};

/**
 * Returns `{ step, lines }` for each step of `application`, except the attachments if it has no
 * `attachmentKinds`, and the signatures once they are erased.
 */
export function summarizeAnswers(application, t) {
  const omittedSteps = [
    'review',
    !application.attachmentKinds && 'attachments',
    application.erasedAt && 'signatures',
  ];
  return listFormSteps(application)
    .filter((step) => !omittedSteps.includes(step))
    .map((step) => ({ step, lines: SUMMARIZERS_BY_STEP[step](application, t).filter(Boolean) }));
}
