import {
  GRADES,
  MATCH_GROUPS,
  MATCH_STATUSES,
  MAX_ADDRESS_LENGTH,
  MAX_MATCH_NOTE_LENGTH,
  MAX_NAME_LENGTH,
  SERVICE_TYPES,
  WEEKDAYS,
} from '@naranhi/domain';
import {
  allowNull,
  booleanSchema,
  cursorSchema,
  defineArray,
  defineEnum,
  defineList,
  defineObject,
  defineText,
  idParamsSchema,
  timestampSchema,
  typedValueSchema,
  uuidSchema,
} from '../../schemas.js';
import { centerContactSchema } from '../partners/schemas.js';

const preferredDaysSchema = defineArray(defineEnum(WEEKDAYS), WEEKDAYS.length);
const noteSchema = defineText(MAX_MATCH_NOTE_LENGTH);

const recipientSchema = defineObject(
  { name: defineText(MAX_NAME_LENGTH), grade: defineEnum(GRADES), area: defineText(60) },
  { address: defineText(MAX_ADDRESS_LENGTH), phone: typedValueSchema },
);

const matchSchema = defineObject({
  id: uuidSchema,
  cardId: allowNull(uuidSchema),
  centerId: uuidSchema,
  status: defineEnum(MATCH_STATUSES),
  cancelledBy: allowNull(defineEnum(['family', 'center'])),
  serviceType: defineEnum(SERVICE_TYPES),
  preferredDays: preferredDaysSchema,
  note: noteSchema,
  center: centerContactSchema,
  recipient: allowNull(recipientSchema),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
  respondedAt: allowNull(timestampSchema),
});

function defineMatchOperation(operationId) {
  return { operationId, params: idParamsSchema, response: { 200: matchSchema } };
}

export const getMatch = defineMatchOperation('getMatch');
export const acceptMatch = defineMatchOperation('acceptMatch');
export const declineMatch = defineMatchOperation('declineMatch');
export const cancelMatch = defineMatchOperation('cancelMatch');

export const requestMatch = {
  ...defineMatchOperation('requestMatch'),
  body: defineObject(
    {
      cardId: uuidSchema,
      centerId: uuidSchema,
      serviceType: defineEnum(SERVICE_TYPES),
      hasDisclosureConsent: booleanSchema,
    },
    {
      preferredDays: { ...preferredDaysSchema, default: [] },
      note: { ...noteSchema, default: '' },
    },
  ),
};

export const listMatches = {
  operationId: 'listMatches',
  response: { 200: defineList(matchSchema) },
};

export const listPartnerMatches = {
  operationId: 'listPartnerMatches',
  querystring: defineObject(
    {},
    { group: { ...defineEnum(MATCH_GROUPS), default: 'new' }, cursor: cursorSchema },
  ),
  response: { 200: defineList(matchSchema, { newCount: { type: 'integer' } }) },
};
