import { EVENT_PHASES, MAX_EVENT_ENTRIES } from '@naranhi/domain';
import {
  allowNull,
  booleanSchema,
  cursorSchema,
  defineEnum,
  defineInteger,
  defineList,
  defineObject,
  idParamsSchema,
  timestampSchema,
  typedValueSchema,
  uuidSchema,
} from '../../schemas.js';
import { bodySchema, titleSchema } from '../articles/schemas.js';

const editableProperties = {
  title: titleSchema,
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  maxEntries: defineInteger(1, MAX_EVENT_ENTRIES),
};
const summaryProperties = {
  id: uuidSchema,
  ...editableProperties,
  phase: defineEnum(EVENT_PHASES),
  remainingEntries: defineInteger(0, MAX_EVENT_ENTRIES),
  hasJoined: booleanSchema,
  publishedAt: allowNull(timestampSchema),
};
const eventSchema = defineObject({ ...summaryProperties, body: bodySchema });

export const listEvents = {
  operationId: 'listEvents',
  description: 'An operator also receives unpublished events.',
  querystring: defineObject({}, { phase: defineEnum(EVENT_PHASES), cursor: cursorSchema }),
  response: { 200: defineList(defineObject(summaryProperties)) },
};

export const getEvent = {
  operationId: 'getEvent',
  params: idParamsSchema,
  response: { 200: eventSchema },
};

export const joinEvent = { ...getEvent, operationId: 'joinEvent' };

export const saveEvent = {
  ...getEvent,
  operationId: 'saveEvent',
  body: defineObject({ ...editableProperties, body: bodySchema, isPublished: booleanSchema }),
};

export const listEventEntries = {
  operationId: 'listEventEntries',
  params: idParamsSchema,
  querystring: defineObject({}, { cursor: cursorSchema }),
  response: {
    200: defineList(
      defineObject({ id: uuidSchema, phone: typedValueSchema, createdAt: timestampSchema }),
    ),
  },
};
