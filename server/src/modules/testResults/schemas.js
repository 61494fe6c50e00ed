import {
  DETAILED_TEST_AREAS,
  DETAILED_TEST_ITEMS,
  GRADES,
  QUICK_TEST_BANDS,
  QUICK_TEST_ITEMS,
  TEST_KINDS,
} from '@naranhi/domain';
import {
  allowNull,
  booleanSchema,
  defineEnum,
  defineInteger,
  defineList,
  defineObject,
  defineText,
  idParamsSchema,
  noContentSchema,
  timestampSchema,
  uuidSchema,
} from '../../schemas.js';

function defineValuesById(records, valueSchema) {
  return defineObject({}, Object.fromEntries(records.map(({ id }) => [id, valueSchema])));
}

// Which items are required, and their ranges, depend on `kind`; the domain validator checks both.
const answersSchema = defineValuesById(
  [...DETAILED_TEST_ITEMS, ...QUICK_TEST_ITEMS],
  defineInteger(0, 3),
);
const requiredProperties = { kind: defineEnum(TEST_KINDS), answers: answersSchema };
const optionalProperties = {
  cardId: allowNull(uuidSchema),
  hasDementia: allowNull(booleanSchema),
  createdAt: timestampSchema,
};

const resultSchema = defineObject({
  id: uuidSchema,
  ...requiredProperties,
  ...optionalProperties,
  areaScores: defineValuesById(DETAILED_TEST_AREAS, { type: 'number' }),
  total: { type: 'number' },
  estimate: defineEnum([...GRADES, ...QUICK_TEST_BANDS.map(({ id }) => id)]),
  requiresDementiaDiagnosis: booleanSchema,
  criteriaVersion: defineText(20),
});

export const listTestResults = {
  operationId: 'listTestResults',
  response: { 200: defineList(resultSchema) },
};

export const saveTestResult = {
  operationId: 'saveTestResult',
  params: idParamsSchema,
  body: defineObject(requiredProperties, optionalProperties),
  response: { 200: resultSchema },
};

export const deleteTestResult = {
  operationId: 'deleteTestResult',
  params: idParamsSchema,
  response: { 204: noContentSchema },
};
