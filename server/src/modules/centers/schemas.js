import {
  CENTER_RATINGS,
  CENTER_STAFF_ROLES,
  MAX_CENTER_QUERY_LENGTH,
  SERVICE_TYPES,
} from '@naranhi/domain';
import {
  allowNull,
  booleanSchema,
  cursorSchema,
  dateSchema,
  defineArray,
  defineEnum,
  defineInteger,
  defineList,
  defineObject,
  defineText,
  idParamsSchema,
  pointProperties,
  regionCodeSchema,
  uuidSchema,
} from '../../schemas.js';

const countSchema = defineInteger(0, 99_999);
const serviceTypeSchema = defineEnum(SERVICE_TYPES);
const ratingSchema = defineEnum(CENTER_RATINGS);
const distanceSchema = defineInteger(0, 21_000_000);

const summaryProperties = {
  id: uuidSchema,
  name: defineText(100),
  types: defineArray(serviceTypeSchema, SERVICE_TYPES.length),
  address: defineText(200),
  regionCode: regionCodeSchema,
  area: defineText(60),
  ...pointProperties,
  isLocationExact: booleanSchema,
  openSlots: allowNull(countSchema),
  rating: allowNull(ratingSchema),
  isPartner: booleanSchema,
};

const serviceSchema = defineObject({
  type: serviceTypeSchema,
  capacity: allowNull(countSchema),
  hasDementiaUnit: booleanSchema,
  staffCounts: defineObject(
    {},
    Object.fromEntries(CENTER_STAFF_ROLES.map((role) => [role, countSchema])),
  ),
});

const evaluationSchema = defineObject({
  type: serviceTypeSchema,
  rating: ratingSchema,
  score: allowNull({ type: 'number', minimum: 0, maximum: 100 }),
  evaluatedOn: dateSchema,
});

const centerSchema = defineObject({
  ...summaryProperties,
  institutionCode: allowNull(defineText(11)),
  phone: allowNull(defineText(20)),
  capacity: allowNull(countSchema),
  hours: allowNull(defineText(500)),
  introduction: allowNull(defineText(2000)),
  highlights: defineArray(defineText(100), 20),
  designatedOn: allowNull(dateSchema),
  services: defineArray(serviceSchema, SERVICE_TYPES.length),
  evaluations: defineArray(evaluationSchema, SERVICE_TYPES.length),
});

const filterProperties = {
  radiusKm: { type: 'number', minimum: 0, maximum: 20_000 },
  type: serviceTypeSchema,
  partnerOnly: booleanSchema,
  openSlotsOnly: booleanSchema,
  minRating: ratingSchema,
  name: defineText(MAX_CENTER_QUERY_LENGTH),
};

export const searchCenters = {
  operationId: 'searchCenters',
  description: 'Lists the nearest first. Without `lat` and `lng`, lists the matches of `name`.',
  querystring: defineObject(
    {},
    { ...pointProperties, ...filterProperties, regionCode: regionCodeSchema, cursor: cursorSchema },
  ),
  response: {
    200: defineList(defineObject(summaryProperties, { distanceMeters: distanceSchema })),
  },
};

export const listCenterPoints = {
  operationId: 'listCenterPoints',
  description: 'Groups the nearest results of the same search by point, for map pins.',
  querystring: defineObject(pointProperties, filterProperties),
  response: {
    200: defineList(
      defineObject({
        ...pointProperties,
        area: summaryProperties.area,
        distanceMeters: distanceSchema,
        centerCount: countSchema,
        hasPartner: booleanSchema,
      }),
      { isComplete: { ...booleanSchema, description: 'False if more centers can match.' } },
    ),
  },
};

export const getCenter = {
  operationId: 'getCenter',
  params: idParamsSchema,
  response: { 200: centerSchema },
};
