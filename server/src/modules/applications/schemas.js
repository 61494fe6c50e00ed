import {
  APPLICATION_STATUSES,
  APPLICATION_TYPES,
  CHANGE_TYPES,
  FORM_STEPS,
  MAX_DRAFT_TEXT_LENGTH,
  MAX_SIGNATURE_LENGTH,
} from '@naranhi/domain';
import {
  allowNull,
  dateSchema,
  defineArray,
  defineEnum,
  defineList,
  defineObject,
  defineText,
  idParamsSchema,
  noContentSchema,
  timestampSchema,
  uuidSchema,
} from '../../schemas.js';
import { formDataSchema } from './formDataSchema.js';

// Above the attachment limit, because an offline phone can queue more files than will be accepted.
const MAX_UNCONFIRMED_FILE_COUNT = 100;

const signatureSchema = allowNull({
  ...defineText(MAX_SIGNATURE_LENGTH),
  // The base64 text starts with the PNG file signature.
  pattern: '^data:image/png;base64,iVBORw0KGg[A-Za-z0-9+/]+={0,2}$',
});
const signaturesSchema = defineObject({}, { applicant: signatureSchema, agent: signatureSchema });
const unconfirmedFileIdsSchema = {
  ...defineArray(uuidSchema, MAX_UNCONFIRMED_FILE_COUNT),
  description: 'The identity documents that predate a change of filer and are not yet confirmed',
};
const typeSchema = defineEnum(APPLICATION_TYPES);
const changeTypeSchema = allowNull(defineEnum(CHANGE_TYPES));
const stepSchema = defineEnum(FORM_STEPS);

// The app persists summaries, so they hold neither resident numbers nor signatures.
const summaryProperties = {
  id: uuidSchema,
  cardId: uuidSchema,
  applicantName: defineText(MAX_DRAFT_TEXT_LENGTH),
  type: typeSchema,
  changeType: changeTypeSchema,
  status: defineEnum(APPLICATION_STATUSES),
  decision: allowNull(defineEnum(['granted', 'refused'])),
  step: stepSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  editedAt: allowNull(timestampSchema),
  finishedAt: allowNull(timestampSchema),
  filedElsewhereDate: allowNull(dateSchema),
  erasedAt: allowNull(timestampSchema),
  erasureDate: allowNull(dateSchema),
};
const summarySchema = defineObject(summaryProperties);

export const listApplications = {
  operationId: 'listApplications',
  response: { 200: defineList(summarySchema) },
};

export const getApplication = {
  operationId: 'getApplication',
  params: idParamsSchema,
  response: {
    200: defineObject({
      ...summaryProperties,
      formData: formDataSchema,
      signatures: signaturesSchema,
      unconfirmedFileIds: unconfirmedFileIdsSchema,
    }),
  },
};

export const saveApplication = {
  operationId: 'saveApplication',
  params: idParamsSchema,
  body: defineObject(
    { cardId: uuidSchema, type: typeSchema, formData: formDataSchema },
    {
      changeType: changeTypeSchema,
      signatures: signaturesSchema,
      unconfirmedFileIds: unconfirmedFileIdsSchema,
      step: { ...stepSchema, default: FORM_STEPS[0] },
      editedAt: allowNull(timestampSchema),
    },
  ),
  response: { 200: summarySchema },
};

export const deleteApplication = {
  operationId: 'deleteApplication',
  params: idParamsSchema,
  response: { 204: noContentSchema },
};
