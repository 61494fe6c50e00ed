import { defineObject, defineText, noContentSchema, typedValueSchema } from '../../schemas.js';
import { accountSchema } from '../account/schemas.js';

export const requestSignInCode = {
  operationId: 'requestSignInCode',
  body: defineObject({ phone: typedValueSchema }),
  response: { 200: defineObject({ expiresInSeconds: { type: 'integer' } }) },
};

export const verifySignInCode = {
  operationId: 'verifySignInCode',
  body: defineObject({ phone: typedValueSchema, code: typedValueSchema }),
  response: { 200: defineObject({ token: defineText(64), account: accountSchema }) },
};

export const signOut = { operationId: 'signOut', response: { 204: noContentSchema } };
