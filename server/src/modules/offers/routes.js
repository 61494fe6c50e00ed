import { createdAtPagination } from '../../database/pagination.js';
import { allowRoles } from '../../routeOptions.js';
import { getPartnerCenterId } from '../partners/access.js';
import { listOffers } from './repository.js';
import * as schemas from './schemas.js';
import { changeOfferStatus, getOffer, sendOffer } from './service.js';
import { buildOfferViews } from './views.js';

export default async function registerOfferRoutes(app) {
  const { dependencies } = app;
  const { database } = dependencies;

  async function getViewer({ user }) {
    if (user.role === 'worker') return { workerId: user.id };
    return { centerId: await getPartnerCenterId(database, user) };
  }

  async function changeStatus(request, status) {
    const viewer = await getViewer(request);
    return changeOfferStatus(dependencies, { offerId: request.params.id, viewer, status });
  }

  app.get('/offers', allowRoles(['center', 'worker'], schemas.listOffers), async (request) => {
    const viewer = await getViewer(request);
    const after = createdAtPagination.decodeCursor(request.query.cursor);
    const offers = await listOffers(database, { ...request.query, viewer, after });
    return createdAtPagination.buildPage(await buildOfferViews(database, offers));
  });

  app.get('/offers/:id', allowRoles(['center', 'worker'], schemas.getOffer), async (request) =>
    getOffer(database, { offerId: request.params.id, viewer: await getViewer(request) }),
  );

  app.put('/offers/:id', allowRoles(['center'], schemas.sendOffer), async (request) => {
    const { centerId } = await getViewer(request);
    return sendOffer(dependencies, { ...request.body, offerId: request.params.id, centerId });
  });

  app.post('/offers/:id/withdraw', allowRoles(['center'], schemas.withdrawOffer), (request) =>
    changeStatus(request, 'withdrawn'),
  );

  app.post('/offers/:id/accept', allowRoles(['worker'], schemas.acceptOffer), (request) =>
    changeStatus(request, 'accepted'),
  );

  app.post('/offers/:id/decline', allowRoles(['worker'], schemas.declineOffer), (request) =>
    changeStatus(request, 'declined'),
  );
}
