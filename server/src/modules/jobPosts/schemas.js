import {
  JOB_POST_STATUSES,
  JOB_SERVICE_TYPES,
  MAX_JOB_DESCRIPTION_LENGTH,
  MAX_JOB_TITLE_LENGTH,
  MAX_RESUME_AREA_COUNT,
  PAY_RANGES,
  PAY_UNITS,
  WEEKDAYS,
} from '@naranhi/domain';
import {
  cursorSchema,
  defineArray,
  defineEnum,
  defineInteger,
  defineList,
  defineObject,
  defineText,
  idParamsSchema,
  regionCodeSchema,
  timestampSchema,
  typedValueSchema,
  uuidSchema,
} from '../../schemas.js';
import { centerContactSchema } from '../partners/schemas.js';

export const serviceTypeSchema = defineEnum(JOB_SERVICE_TYPES);
export const areaNameSchema = defineText(40);

/** What a care worker looks for. They are fields of a résumé, and the filters of the job list. */
export const preferenceProperties = {
  areas: defineArray(regionCodeSchema, MAX_RESUME_AREA_COUNT),
  serviceTypes: defineArray(serviceTypeSchema, JOB_SERVICE_TYPES.length),
};

const paySchema = defineInteger(0, PAY_RANGES.monthly.max);
const hoursPerWeekSchema = defineInteger(0, 7 * 24);
const editableProperties = {
  title: defineText(MAX_JOB_TITLE_LENGTH),
  serviceType: serviceTypeSchema,
  area: regionCodeSchema,
  payUnit: defineEnum(PAY_UNITS),
  weekdays: defineArray(defineEnum(WEEKDAYS), WEEKDAYS.length),
  startTime: typedValueSchema,
  endTime: typedValueSchema,
};
const descriptionSchema = defineText(MAX_JOB_DESCRIPTION_LENGTH);

export const jobPostSchema = defineObject({
  id: uuidSchema,
  centerId: uuidSchema,
  center: centerContactSchema,
  status: defineEnum(JOB_POST_STATUSES),
  ...editableProperties,
  areaName: areaNameSchema,
  pay: paySchema,
  hoursPerWeek: hoursPerWeekSchema,
  description: descriptionSchema,
  createdAt: timestampSchema,
});

const partnerJobPostSchema = defineObject({
  ...jobPostSchema.properties,
  offerCounts: defineObject({ sent: { type: 'integer' }, accepted: { type: 'integer' } }),
});

function defineJobPostOperation(operationId) {
  return { operationId, params: idParamsSchema, response: { 200: jobPostSchema } };
}

export const getJobPost = defineJobPostOperation('getJobPost');
export const closeJobPost = defineJobPostOperation('closeJobPost');

export const saveJobPost = {
  ...defineJobPostOperation('saveJobPost'),
  body: defineObject(
    {
      ...editableProperties,
      pay: { anyOf: [paySchema, typedValueSchema] },
      hoursPerWeek: { anyOf: [hoursPerWeekSchema, typedValueSchema] },
    },
    { description: { ...descriptionSchema, default: '' } },
  ),
};

export const searchJobPosts = {
  operationId: 'searchJobPosts',
  querystring: defineObject({}, { ...preferenceProperties, cursor: cursorSchema }),
  response: { 200: defineList(jobPostSchema) },
};

export const listPartnerJobPosts = {
  operationId: 'listPartnerJobPosts',
  querystring: defineObject(
    {},
    { status: { ...defineEnum(JOB_POST_STATUSES), default: 'open' }, cursor: cursorSchema },
  ),
  response: { 200: defineList(partnerJobPostSchema) },
};
