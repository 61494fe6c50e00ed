import { allowRoles } from '../../routeOptions.js';
import { getApplicationKey } from '../applications/routes.js';
import { buildImageResponse } from './responses.js';
import * as schemas from './schemas.js';
import * as service from './service.js';
import { readUpload } from './upload.js';

function getAttachmentKey(request) {
  return { attachmentId: request.params.id, ownerId: request.user.id };
}

export default async function registerAttachmentRoutes(app) {
  const { dependencies } = app;

  app.get(
    '/applications/:id/attachments',
    allowRoles(['family'], schemas.listAttachments),
    async (request) => ({
      items: await service.listAttachments(dependencies, getApplicationKey(request)),
      nextCursor: null,
    }),
  );

  app.put(
    '/attachments/:id',
    {
      schema: schemas.saveAttachment,
      config: { roles: ['family'], multipartBody: schemas.uploadBodySchema },
    },
    async (request) => {
      const upload = await readUpload(request);
      return service.saveAttachment(dependencies, { ...upload, ...getAttachmentKey(request) });
    },
  );

  app.delete(
    '/attachments/:id',
    allowRoles(['family'], schemas.deleteAttachment),
    async (request, reply) => {
      await service.deleteAttachment(dependencies, getAttachmentKey(request));
      return reply.code(204).send();
    },
  );

  app.get(
    '/attachments/:id/thumbnail',
    allowRoles(['family'], schemas.getAttachmentThumbnail),
    async (request) => {
      const jpeg = await service.getThumbnailJpeg(dependencies, getAttachmentKey(request));
      return buildImageResponse('image/jpeg', jpeg);
    },
  );

  app.get(
    '/attachments/:id/pages/:pageNumber',
    allowRoles(['family'], schemas.getAttachmentPage),
    async (request) => {
      const pageKey = { ...getAttachmentKey(request), pageNumber: request.params.pageNumber };
      return buildImageResponse('image/png', await service.getPagePng(dependencies, pageKey));
    },
  );
}
