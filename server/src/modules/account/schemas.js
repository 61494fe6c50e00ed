import { LANGUAGES, ROLES, SELECTABLE_ROLES } from '@naranhi/domain';
import {
  allowNull,
  booleanSchema,
  defineEnum,
  defineObject,
  noContentSchema,
  timestampSchema,
  typedValueSchema,
  uuidSchema,
} from '../../schemas.js';

export const accountSchema = defineObject({
  id: uuidSchema,
  phone: typedValueSchema,
  role: allowNull(defineEnum(ROLES)),
  language: defineEnum(LANGUAGES),
  notifyOn: booleanSchema,
  hasHealthDataConsent: booleanSchema,
  createdAt: timestampSchema,
});

export const getAccount = { operationId: 'getAccount', response: { 200: accountSchema } };

export const updateAccount = {
  operationId: 'updateAccount',
  body: defineObject(
    {},
    {
      role: defineEnum(SELECTABLE_ROLES),
      language: defineEnum(LANGUAGES),
      notifyOn: booleanSchema,
      // Consent is withdrawn by deleting the account.
      hasHealthDataConsent: { type: 'boolean', enum: [true] },
    },
  ),
  response: { 200: accountSchema },
};

export const deleteAccount = { operationId: 'deleteAccount', response: { 204: noContentSchema } };
