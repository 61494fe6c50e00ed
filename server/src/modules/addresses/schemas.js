import { MAX_ADDRESS_LENGTH } from '@naranhi/domain';
import {
  allowNull,
  defineList,
  defineObject,
  defineText,
  pointProperties,
  regionCodeSchema,
} from '../../schemas.js';

const districtProperties = {
  regionCode: regionCodeSchema,
  province: defineText(20),
  district: defineText(20),
};

const addressCandidateSchema = defineObject({
  ...districtProperties,
  neighborhood: allowNull(defineText(20)),
  streetLine: defineText(MAX_ADDRESS_LENGTH),
  address: defineText(MAX_ADDRESS_LENGTH),
  ...pointProperties,
});

export const searchAddresses = {
  operationId: 'searchAddresses',
  querystring: defineObject({ query: defineText(MAX_ADDRESS_LENGTH) }),
  response: { 200: defineList(addressCandidateSchema) },
};

export const listDistricts = {
  operationId: 'listDistricts',
  response: { 200: defineList(defineObject(districtProperties)) },
};

export const listNeighborhoods = {
  operationId: 'listNeighborhoods',
  description: 'Completes the address in `query` with each neighborhood that it can be in.',
  params: defineObject({ regionCode: regionCodeSchema }),
  querystring: defineObject({}, { query: { ...defineText(MAX_ADDRESS_LENGTH), default: '' } }),
  response: { 200: defineList(addressCandidateSchema) },
};
