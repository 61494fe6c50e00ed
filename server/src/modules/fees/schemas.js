import {
  FEE_STATUSES,
  MAX_FEE,
  MAX_FEE_YEAR,
  MIN_FEE,
  MIN_FEE_YEAR,
  UNKNOWN_FEES,
} from '@naranhi/domain';
import {
  allowNull,
  defineEnum,
  defineInteger,
  defineList,
  defineObject,
  timestampSchema,
} from '../../schemas.js';

const yearSchema = defineInteger(MIN_FEE_YEAR, MAX_FEE_YEAR);
const yearParamsSchema = defineObject({ year: yearSchema });
const statusSchema = defineEnum(FEE_STATUSES);
const amountSchema = allowNull(defineInteger(MIN_FEE, MAX_FEE));

/** Returns a schema for each key of `fees`. Within a section, every amount is required. */
function defineFeeProperties(fees) {
  const entries = Object.entries(fees).map(([key, section]) => [
    key,
    section === null ? amountSchema : defineObject(defineFeeProperties(section)),
  ]);
  return Object.fromEntries(entries);
}

const sectionSchemas = defineFeeProperties(UNKNOWN_FEES);
const feeTableSchema = defineObject({
  year: yearSchema,
  status: statusSchema,
  fees: defineObject(sectionSchemas),
  editedAt: allowNull(timestampSchema),
});

export const listFeeTables = {
  operationId: 'listFeeTables',
  response: { 200: defineList(feeTableSchema) },
};

export const addFeeTable = {
  operationId: 'addFeeTable',
  params: yearParamsSchema,
  response: { 200: feeTableSchema },
};

export const updateFeeTable = {
  operationId: 'updateFeeTable',
  params: yearParamsSchema,
  body: {
    ...defineObject({}, { status: statusSchema, fees: defineObject({}, sectionSchemas) }),
    minProperties: 1,
  },
  response: { 200: feeTableSchema },
};
