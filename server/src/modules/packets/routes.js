import { allowRoles } from '../../routeOptions.js';
import { getApplicationKey } from '../applications/routes.js';
import { buildImageResponse } from '../attachments/responses.js';
import * as schemas from './schemas.js';
import { createPacket, getPacket, getPacketPage } from './service.js';

export default async function registerPacketRoutes(app) {
  const { dependencies } = app;

  app.post(
    '/applications/:id/packet',
    allowRoles(['family'], schemas.createPacket),
    async (request) => createPacket(dependencies, getApplicationKey(request)),
  );

  app.get(
    '/applications/:id/packet',
    allowRoles(['family'], schemas.getPacketPdf),
    async (request, reply) => {
      const { pdf } = await getPacket(dependencies, getApplicationKey(request));
      return reply.type('application/pdf').send(pdf);
    },
  );

  app.get(
    '/applications/:id/packet/pages/:pageNumber',
    allowRoles(['family'], schemas.getPacketPage),
    async (request) => {
      const { pageNumber } = request.params;
      const page = await getPacketPage(dependencies, getApplicationKey(request), pageNumber);
      return { ...buildImageResponse('image/png', page.png), pageCount: page.pageCount };
    },
  );
}
