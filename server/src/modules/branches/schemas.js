import { MAX_BRANCH_NAME_LENGTH } from '@naranhi/domain';
import {
  allowNull,
  booleanSchema,
  dateSchema,
  defineList,
  defineObject,
  defineText,
  regionCodeSchema,
  timestampSchema,
  typedValueSchema,
} from '../../schemas.js';

export const branchNameSchema = defineText(MAX_BRANCH_NAME_LENGTH);
export const faxNumberSchema = { ...defineText(12), description: 'National digits' };

const regionParamsSchema = defineObject({ regionCode: regionCodeSchema });

const routeProperties = {
  regionCode: regionCodeSchema,
  districtName: defineText(40),
  branchCode: defineText(4),
  branchName: branchNameSchema,
  faxNumber: faxNumberSchema,
  isConfirmed: booleanSchema,
};

const operatorRouteSchema = defineObject({
  ...routeProperties,
  confirmedAt: allowNull(timestampSchema),
  waitingCount: { type: 'integer' },
  source: defineObject({
    faxNumber: faxNumberSchema,
    url: defineText(200),
    retrievedOn: dateSchema,
    hasConflictingFaxNumber: booleanSchema,
    isBranchInferred: booleanSchema,
  }),
});

export const getBranchRoute = {
  operationId: 'getBranchRoute',
  params: regionParamsSchema,
  response: { 200: defineObject(routeProperties) },
};

export const listBranchRoutes = {
  operationId: 'listBranchRoutes',
  response: { 200: defineList(operatorRouteSchema) },
};

export const confirmBranchRoute = {
  ...getBranchRoute,
  operationId: 'confirmBranchRoute',
  body: defineObject({ branchName: branchNameSchema, faxNumber: typedValueSchema }),
};
