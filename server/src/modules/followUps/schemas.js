import { APPLICATION_STATUSES, GRANTABLE_GRADES, INSURER_DECISIONS } from '@naranhi/domain';
import {
  allowNull,
  booleanSchema,
  dateSchema,
  defineEnum,
  defineObject,
  idParamsSchema,
  timestampSchema,
  typedValueSchema,
  uuidSchema,
} from '../../schemas.js';

const decisionSchema = defineEnum(INSURER_DECISIONS);
const gradeSchema = allowNull(defineEnum(GRANTABLE_GRADES));
const flagProperties = {
  isReceiptConfirmed: booleanSchema,
  isDoctorNoteFiledElsewhere: booleanSchema,
};

const doctorNoteSchema = defineObject({
  id: uuidSchema,
  status: defineEnum(APPLICATION_STATUSES),
  finishedAt: allowNull(timestampSchema),
});

const followUpSchema = defineObject({
  applicationId: uuidSchema,
  sentDate: dateSchema,
  ...flagProperties,
  visitDate: allowNull(dateSchema),
  doctorNotes: { type: 'array', items: doctorNoteSchema },
  decision: allowNull(decisionSchema),
  decisionDate: allowNull(dateSchema),
  grade: gradeSchema,
  gradeExpiry: allowNull(dateSchema),
});

const followUpOperation = { params: idParamsSchema, response: { 200: followUpSchema } };

export const getFollowUp = { ...followUpOperation, operationId: 'getFollowUp' };

export const updateFollowUp = {
  ...followUpOperation,
  operationId: 'updateFollowUp',
  body: defineObject({}, { ...flagProperties, visitDate: allowNull(typedValueSchema) }),
};

export const recordDecision = {
  ...followUpOperation,
  operationId: 'recordDecision',
  body: defineObject(
    { decision: decisionSchema, decisionDate: typedValueSchema },
    { grade: gradeSchema, gradeExpiry: allowNull(typedValueSchema) },
  ),
};

export const openDoctorNote = {
  operationId: 'openDoctorNote',
  params: idParamsSchema,
  response: { 200: doctorNoteSchema },
};
