import {
  ATTACHMENT_KINDS,
  ATTACHMENT_MIME_TYPES,
  MAX_ATTACHMENT_PAGE_COUNT,
} from '@naranhi/domain';
import {
  binarySchema,
  defineEnum,
  defineInteger,
  defineList,
  defineObject,
  idParamsSchema,
  noContentSchema,
  uuidSchema,
} from '../../schemas.js';

const uploadFields = { applicationId: uuidSchema, kind: defineEnum(ATTACHMENT_KINDS) };

export const uploadFieldsSchema = defineObject(uploadFields);
export const uploadBodySchema = defineObject({ ...uploadFields, file: binarySchema });
export const pageParamsSchema = defineObject({ id: uuidSchema, pageNumber: defineInteger(1, 100) });
export const imageSchema = defineObject({ dataUrl: { type: 'string' } });

const attachmentSchema = defineObject({
  id: uuidSchema,
  ...uploadFields,
  mimeType: defineEnum(ATTACHMENT_MIME_TYPES),
  pageCount: defineInteger(1, MAX_ATTACHMENT_PAGE_COUNT),
});

export const listAttachments = {
  operationId: 'listAttachments',
  params: idParamsSchema,
  response: { 200: defineList(attachmentSchema) },
};

export const saveAttachment = {
  operationId: 'saveAttachment',
  params: idParamsSchema,
  response: { 200: attachmentSchema },
};

export const deleteAttachment = {
  operationId: 'deleteAttachment',
  params: idParamsSchema,
  response: { 204: noContentSchema },
};

export const getAttachmentThumbnail = {
  operationId: 'getAttachmentThumbnail',
  params: idParamsSchema,
  response: { 200: imageSchema },
};

export const getAttachmentPage = {
  operationId: 'getAttachmentPage',
  params: pageParamsSchema,
  response: { 200: imageSchema },
};
