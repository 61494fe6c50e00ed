import { MAX_EXPERIENCE_YEARS, MAX_NAME_LENGTH, MAX_RESUME_AREA_COUNT } from '@naranhi/domain';
import {
  allowNull,
  booleanSchema,
  cursorSchema,
  defineArray,
  defineInteger,
  defineList,
  defineObject,
  defineText,
  idParamsSchema,
  regionCodeSchema,
  typedValueSchema,
  uuidSchema,
} from '../../schemas.js';
import { areaNameSchema, preferenceProperties, serviceTypeSchema } from '../jobPosts/schemas.js';

const yearsSchema = defineInteger(0, MAX_EXPERIENCE_YEARS);
const editableProperties = {
  name: defineText(MAX_NAME_LENGTH),
  licenceNo: typedValueSchema,
  years: yearsSchema,
  ...preferenceProperties,
};

export const resumeSchema = defineObject({
  id: uuidSchema,
  workerId: uuidSchema,
  ...editableProperties,
  areaNames: defineArray(areaNameSchema, MAX_RESUME_AREA_COUNT),
  visible: booleanSchema,
});

export const getOwnResume = {
  operationId: 'getOwnResume',
  response: { 200: defineObject({ resume: allowNull(resumeSchema) }) },
};

export const saveResume = {
  operationId: 'saveResume',
  body: defineObject(editableProperties, { visible: { ...booleanSchema, default: false } }),
  response: { 200: resumeSchema },
};

export const searchResumes = {
  operationId: 'searchResumes',
  querystring: defineObject(
    {},
    {
      area: regionCodeSchema,
      serviceType: serviceTypeSchema,
      minYears: { ...yearsSchema, default: 0 },
      cursor: cursorSchema,
    },
  ),
  response: { 200: defineList(resumeSchema) },
};

export const getResume = {
  operationId: 'getResume',
  params: idParamsSchema,
  response: { 200: resumeSchema },
};
