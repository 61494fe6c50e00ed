import {
  APPLICATION_STATUSES,
  APPLICATION_TYPES,
  CHANGE_TYPES,
  DELIVERY_FAILURE_REASONS,
  DELIVERY_STATUSES,
  FAX_ATTEMPT_STATUSES,
  MAX_NAME_LENGTH,
} from '@naranhi/domain';
import {
  allowNull,
  booleanSchema,
  cursorSchema,
  dateSchema,
  defineEnum,
  defineList,
  defineObject,
  defineText,
  idParamsSchema,
  noContentSchema,
  regionCodeSchema,
  timestampSchema,
  typedValueSchema,
  uuidSchema,
} from '../../schemas.js';
import { branchNameSchema, faxNumberSchema } from '../branches/schemas.js';

const countSchema = { type: 'integer' };
const faxIdSchema = allowNull(defineText(100));

/** Operators see these too, so none identifies a person. */
const statusProperties = {
  applicationId: uuidSchema,
  parentId: allowNull(uuidSchema),
  type: defineEnum(APPLICATION_TYPES),
  changeType: allowNull(defineEnum(CHANGE_TYPES)),
  status: defineEnum(APPLICATION_STATUSES),
  regionCode: allowNull(regionCodeSchema),
  insurerBranch: allowNull(branchNameSchema),
  faxNumber: allowNull(faxNumberSchema),
  faxId: faxIdSchema,
  pageCount: allowNull(countSchema),
  attempts: countSchema,
  failedAttemptCount: { ...countSchema, description: 'Since Send or the last manual retry' },
  failureReason: allowNull(defineEnum(DELIVERY_FAILURE_REASONS)),
  nextAttemptAt: allowNull(timestampSchema),
  confirmationDeadline: {
    ...allowNull(timestampSchema),
    description: 'Set while the fax waits for an operator to confirm its number',
  },
  finishedAt: allowNull(timestampSchema),
  filedElsewhereDate: {
    ...allowNull(dateSchema),
    description: 'Set if the status is sent because the family filed a failed fax another way',
  },
  updatedAt: timestampSchema,
};

const deliverySchema = defineObject({
  ...statusProperties,
  cardId: uuidSchema,
  cardName: defineText(MAX_NAME_LENGTH),
  hasDoctorNote: allowNull(booleanSchema),
  isCardDeleted: booleanSchema,
  erasedAt: allowNull(timestampSchema),
  erasureDate: allowNull(dateSchema),
});

const attemptSchema = defineObject({
  status: defineEnum(FAX_ATTEMPT_STATUSES),
  faxNumber: faxNumberSchema,
  faxId: faxIdSchema,
  startedAt: timestampSchema,
});

const faxSchema = defineObject({
  ...statusProperties,
  isRetryable: booleanSchema,
  attemptHistory: { type: 'array', items: attemptSchema },
});

const deliveryOperation = { params: idParamsSchema, response: { 200: deliverySchema } };

export const getDelivery = { ...deliveryOperation, operationId: 'getDelivery' };
export const retryDelivery = { ...deliveryOperation, operationId: 'retryDelivery' };
export const returnToDraft = { ...deliveryOperation, operationId: 'returnToDraft' };
export const sendApplication = {
  ...deliveryOperation,
  operationId: 'sendApplication',
  body: defineObject({ packetId: uuidSchema }),
};

export const markFiledElsewhere = {
  ...deliveryOperation,
  operationId: 'markFiledElsewhere',
  body: defineObject({ filedDate: typedValueSchema }),
};
export const unmarkFiledElsewhere = { ...deliveryOperation, operationId: 'unmarkFiledElsewhere' };

export const listFaxes = {
  operationId: 'listFaxes',
  querystring: defineObject({}, { status: defineEnum(DELIVERY_STATUSES), cursor: cursorSchema }),
  response: { 200: defineList(faxSchema) },
};

export const retryFax = {
  operationId: 'retryFax',
  params: idParamsSchema,
  response: { 204: noContentSchema },
};
