import { getApplicationKey } from '../applications/routes.js';
import { buildImageResponse, forbidCaching } from '../attachments/responses.js';
import * as schemas from './schemas.js';
import { createPacket, getPacket, getPacketPage } from './service.js';

const config = { roles: ['family'] };

export default async function registerPacketRoutes(app) {
  const { dependencies } = app;
  app.addHook('onRequest', forbidCaching);

  app.post('/applications/:id/packet', { schema: schemas.createPacket, config }, async (request) =>
    createPacket(dependencies, getApplicationKey(request)),
  );

  app.get(
    '/applications/:id/packet',
    { schema: schemas.getPacketPdf, config },
    async (request, reply) => {
      const { pdf } = await getPacket(dependencies, getApplicationKey(request));
      return reply.type('application/pdf').send(pdf);
    },
  );

  app.get(
    '/applications/:id/packet/pages/:pageNumber',
    { schema: schemas.getPacketPage, config },
    async (request) => {
      const { pageNumber } = request.params;
      const page = await getPacketPage(dependencies, getApplicationKey(request), pageNumber);
      return { ...buildImageResponse('image/png', page.png), pageCount: page.pageCount };
    },
  );
}
