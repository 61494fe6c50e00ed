import {
  AGENT_TYPES,
  FILERS,
  GUARDIAN_STATUSES,
  MAIL_ADDRESSEES,
  MAIL_ADDRESSES,
  MAX_DRAFT_TEXT_LENGTH,
} from '@naranhi/domain';
import {
  allowNull,
  booleanSchema,
  defineEnum,
  defineObject,
  defineText,
  regionCodeSchema,
} from '../../schemas.js';

// A draft is incomplete, so every field is optional and nullable.
const defineSection = (properties) => defineObject({}, properties);
const defineChoice = (values) => allowNull(defineEnum(values));

const textSchema = allowNull(defineText(MAX_DRAFT_TEXT_LENGTH));
const answerSchema = allowNull(booleanSchema);
const locationSchema = allowNull(
  defineObject({ address: defineText(MAX_DRAFT_TEXT_LENGTH), regionCode: regionCodeSchema }),
);
const residentNumberSchema = {
  ...textSchema,
  description: 'A request that omits this property keeps the stored value.',
};
const personProperties = {
  name: textSchema,
  residentNumber: residentNumberSchema,
  residentNumberConfirmation: residentNumberSchema,
  phone: textSchema,
};

export const formDataSchema = defineSection({
  applicant: defineSection({
    ...personProperties,
    registeredAddress: locationSchema,
    livesAtRegisteredAddress: answerSchema,
    actualAddress: locationSchema,
  }),
  filer: defineChoice(FILERS),
  agent: defineSection({
    ...personProperties,
    address: locationSchema,
    relationship: textSchema,
    type: defineChoice(AGENT_TYPES),
  }),
  guardian: defineSection({
    status: defineChoice(GUARDIAN_STATUSES),
    name: textSchema,
    relationship: textSchema,
    phone: textSchema,
    address: locationSchema,
  }),
  mail: defineSection({
    addressee: defineChoice(MAIL_ADDRESSEES),
    address: defineChoice(MAIL_ADDRESSES),
  }),
  changeReason: textSchema,
  hasInfectiousDisease: answerSchema,
  hasMentalIllness: answerSchema,
  isApplicantUnableToSign: answerSchema,
});
