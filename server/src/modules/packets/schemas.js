import {
  binarySchema,
  defineObject,
  idParamsSchema,
  regionCodeSchema,
  uuidSchema,
} from '../../schemas.js';
import { imageSchema, pageParamsSchema } from '../attachments/schemas.js';

const pageCountSchema = { type: 'integer' };

export const createPacket = {
  operationId: 'createPacket',
  params: idParamsSchema,
  response: {
    200: defineObject({ id: uuidSchema, pageCount: pageCountSchema, regionCode: regionCodeSchema }),
  },
};

export const getPacketPdf = {
  operationId: 'getPacketPdf',
  params: idParamsSchema,
  response: {
    200: { description: 'The PDF', content: { 'application/pdf': { schema: binarySchema } } },
  },
};

export const getPacketPage = {
  operationId: 'getPacketPage',
  params: pageParamsSchema,
  response: { 200: defineObject({ ...imageSchema.properties, pageCount: pageCountSchema }) },
};
