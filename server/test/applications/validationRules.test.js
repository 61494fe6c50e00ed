import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCardFields } from '../../dev/fixtures/cards.js';
import { buildFormData } from '../../dev/fixtures/formData.js';
import {
  EMPTY_FORM_DATA,
  EMPTY_SIGNATURES,
  getFieldStep,
  validateApplication,
} from '@naranhi/domain';

const WRONG_CHECKSUM_NUMBER = '400315-2999917';
const RENEWABLE_GRADE = { grade: '3', gradeExpiry: '2027-03-10' };

function validateDraft({ card, formData, ...overrides }) {
  return validateApplication({
    type: 'first',
    changeType: null,
    formData: buildFormData(formData),
    signatures: { applicant: 'applicant-png', agent: 'agent-png' },
    attachmentKinds: ['identityDocument'],
    card: buildCardFields(card),
    today: '2027-01-09',
    ...overrides,
  });
}

const CASES = [
  ['accepts a complete first application', {}, {}],
  [
    'blocks a wrong checksum',
    { formData: { applicant: { residentNumber: WRONG_CHECKSUM_NUMBER } } },
    { 'applicant.residentNumber': 'invalid_checksum' },
  ],
  [
    'accepts a number without a check digit when it is typed twice',
    {
      formData: {
        applicant: {
          residentNumber: WRONG_CHECKSUM_NUMBER,
          residentNumberConfirmation: '4003152999917',
        },
      },
    },
    {},
  ],
  [
    'blocks a retyped number that differs',
    {
      formData: {
        applicant: {
          residentNumber: WRONG_CHECKSUM_NUMBER,
          residentNumberConfirmation: '4003152999918',
        },
      },
    },
    { 'applicant.residentNumberConfirmation': 'resident_number_mismatch' },
  ],
  [
    "blocks an agent who has the applicant's number",
    { formData: { agent: { residentNumber: '4003152999916' } } },
    { 'agent.residentNumber': 'same_resident_number' },
  ],
  [
    'ignores the agent when the applicant files',
    {
      formData: { filer: 'self', agent: EMPTY_FORM_DATA.agent, guardian: { status: 'none' } },
      signatures: { applicant: 'applicant-png', agent: null },
    },
    {},
  ],
  [
    'requires the relationship of a relative',
    { formData: { agent: { type: 'relative', relationship: '' } } },
    { 'agent.relationship': 'required' },
  ],
  [
    'needs neither a relationship nor proof from a welfare official',
    { formData: { agent: { type: 'welfareOfficial', relationship: '' } } },
    {},
  ],
  ...['dementiaCenterHead', 'designated'].map((type) => [
    `requires proof from an agent of type ${type}`,
    { formData: { agent: { type } } },
    { 'attachments.supportingDocument': 'agent_proof_required' },
  ]),
  [
    'requires the actual address of an applicant who lives elsewhere',
    { formData: { applicant: { livesAtRegisteredAddress: false } } },
    { 'applicant.actualAddress': 'required' },
  ],
  [
    'requires every field of a guardian who is not the agent',
    { formData: { guardian: { status: 'other' } } },
    {
      'guardian.name': 'required',
      'guardian.relationship': 'required',
      'guardian.phone': 'required',
      'guardian.address': 'required',
    },
  ],
  [
    'refuses mail to a guardian who is not the agent',
    { formData: { guardian: { status: 'none' }, mail: { addressee: 'guardian' } } },
    { 'mail.addressee': 'selection_required' },
  ],
  [
    'refuses a mail address that the form does not hold',
    { formData: { mail: { address: 'actual' } } },
    { 'mail.address': 'selection_required' },
  ],
  [
    'requires an answer to each illness question',
    { formData: { hasMentalIllness: null } },
    { hasMentalIllness: 'selection_required' },
  ],
  [
    'requires a reason for a change',
    { type: 'change', changeType: 'benefit', card: RENEWABLE_GRADE },
    { changeReason: 'required' },
  ],
  [
    'limits the reason to 100 characters',
    {
      type: 'change',
      changeType: 'grade',
      card: RENEWABLE_GRADE,
      formData: { changeReason: '가'.repeat(101) },
    },
    { changeReason: 'too_long' },
  ],
  ['refuses a renewal without a grade', { type: 'renewal' }, { type: 'existing_grade_required' }],
  [
    'requires an ID copy',
    { attachmentKinds: [] },
    { 'attachments.identityDocument': 'identity_document_required' },
  ],
  [
    "requires a doctor's note on the day before the 65th birthday",
    { card: { birthDate: '1962-01-10' } },
    { 'attachments.doctorNote': 'doctor_note_required' },
  ],
  ["needs no doctor's note on the 65th birthday", { card: { birthDate: '1962-01-09' } }, {}],
  [
    "needs no doctor's note for a renewal under 65",
    { type: 'renewal', card: { ...RENEWABLE_GRADE, birthDate: '1970-01-01' } },
    {},
  ],
  [
    "requires the applicant's signature beside the agent's",
    { signatures: { applicant: null, agent: 'agent-png' } },
    { 'signatures.applicant': 'signature_required' },
  ],
  [
    "accepts the agent's signature alone when the applicant cannot sign",
    {
      formData: { isApplicantUnableToSign: true },
      signatures: { applicant: null, agent: 'agent-png' },
    },
    {},
  ],
  [
    'refuses one signature on both lines',
    { signatures: { applicant: 'agent-png', agent: 'agent-png' } },
    { 'signatures.applicant': 'signature_copied', 'signatures.agent': 'signature_copied' },
  ],
];

for (const [title, overrides, expectedErrors] of CASES) {
  test(title, () => assert.deepEqual(validateDraft(overrides), expectedErrors));
}

test('every error of an empty form belongs to a step that can correct it', () => {
  const fieldErrors = validateDraft({
    formData: { ...EMPTY_FORM_DATA, filer: 'agent' },
    signatures: EMPTY_SIGNATURES,
    attachmentKinds: [],
  });

  const steps = new Set(Object.keys(fieldErrors).map(getFieldStep));

  assert.equal(steps.size, 9);
  assert.equal(steps.has(null), false);
});
