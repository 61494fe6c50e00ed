import {
  CENTER_PROFILE_LIMITS,
  CLAIM_REASONS_BY_ACTION,
  CLAIM_STATUSES,
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  MAX_REGISTERED_NAME_LENGTH,
  SERVICE_TYPES,
} from '@naranhi/domain';
import {
  allowNull,
  booleanSchema,
  cursorSchema,
  defineArray,
  defineEnum,
  defineInteger,
  defineList,
  defineObject,
  defineText,
  idParamsSchema,
  noContentSchema,
  pointProperties,
  regionCodeSchema,
  timestampSchema,
  typedValueSchema,
  uuidSchema,
} from '../../schemas.js';

const limits = CENTER_PROFILE_LIMITS;
const centerProperties = {
  name: defineText(MAX_REGISTERED_NAME_LENGTH),
  address: defineText(MAX_ADDRESS_LENGTH),
  types: defineArray(defineEnum(SERVICE_TYPES), SERVICE_TYPES.length),
};
const contactProperties = {
  contactName: defineText(MAX_NAME_LENGTH),
  centerPhone: typedValueSchema,
};
const promotionProperties = {
  introduction: allowNull(defineText(limits.introductionLength)),
  highlights: defineArray(defineText(limits.highlightLength), limits.highlightCount),
  hours: allowNull(defineText(limits.hoursLength)),
  phone: allowNull(typedValueSchema),
};
const openSlotsSchema = allowNull(defineInteger(0, limits.openSlots));

/** The center of a match or a job post. */
export const centerContactSchema = defineObject({
  name: centerProperties.name,
  address: centerProperties.address,
  phone: allowNull(typedValueSchema),
});

const claimSchema = defineObject({
  id: uuidSchema,
  status: defineEnum(CLAIM_STATUSES),
  reason: allowNull(defineEnum(Object.values(CLAIM_REASONS_BY_ACTION).flat())),
  centerId: uuidSchema,
  center: defineObject(centerProperties),
  isRegistration: booleanSchema,
  institutionCode: allowNull(typedValueSchema),
  ...contactProperties,
  contactPhone: typedValueSchema,
  listedPhone: allowNull(typedValueSchema),
  createdAt: timestampSchema,
});

const profileSchema = defineObject({
  id: uuidSchema,
  ...centerProperties,
  ...pointProperties,
  ...promotionProperties,
  regionCode: regionCodeSchema,
  isLocationExact: booleanSchema,
  openSlots: openSlotsSchema,
});

export const getOwnCenterClaim = {
  operationId: 'getOwnCenterClaim',
  response: { 200: defineObject({ claim: allowNull(claimSchema) }) },
};

export const submitCenterClaim = {
  operationId: 'submitCenterClaim',
  description:
    'Claims the listed center `centerId`. Without it, the other fields register a center.',
  params: idParamsSchema,
  body: defineObject(contactProperties, {
    centerId: uuidSchema,
    ...centerProperties,
    ...pointProperties,
    regionCode: regionCodeSchema,
    institutionCode: typedValueSchema,
  }),
  response: { 200: claimSchema },
};

export const withdrawCenterClaim = {
  operationId: 'withdrawCenterClaim',
  params: idParamsSchema,
  response: { 204: noContentSchema },
};

export const listCenterClaims = {
  operationId: 'listCenterClaims',
  querystring: defineObject(
    {},
    {
      status: { ...defineEnum(CLAIM_STATUSES), default: 'pending' },
      name: { ...centerProperties.name, default: '' },
      cursor: cursorSchema,
    },
  ),
  response: { 200: defineList(claimSchema) },
};

export function defineReview(action) {
  const reasons = CLAIM_REASONS_BY_ACTION[action];
  return {
    operationId: `${action}CenterClaim`,
    params: idParamsSchema,
    ...(reasons && { body: defineObject({ reason: defineEnum(reasons) }) }),
    response: { 200: claimSchema },
  };
}

export const getPartnerProfile = {
  operationId: 'getPartnerProfile',
  response: { 200: profileSchema },
};

export const savePartnerProfile = {
  operationId: 'savePartnerProfile',
  body: defineObject({
    ...promotionProperties,
    openSlots: { anyOf: [openSlotsSchema, typedValueSchema] },
  }),
  response: { 200: profileSchema },
};

export const savePartnerPin = {
  operationId: 'savePartnerPin',
  body: defineObject(pointProperties),
  response: { 200: profileSchema },
};
