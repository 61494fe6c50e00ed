import { createdAtPagination } from '../../database/pagination.js';
import { allowRoles } from '../../routeOptions.js';
import { getPartnerCenterId } from '../partners/access.js';
import { countNewMatches, listCenterMatches, listFamilyMatches } from './readRepository.js';
import * as schemas from './schemas.js';
import { cancelMatch, getMatch, requestMatch, respondToMatch } from './service.js';
import { buildCenterView, buildFamilyView } from './views.js';

export default async function registerMatchRoutes(app) {
  const { dependencies } = app;
  const { database, clock } = dependencies;

  const createResponseHandler = (status) => async (request) => {
    const centerId = await getPartnerCenterId(database, request.user);
    return respondToMatch(dependencies, { matchId: request.params.id, centerId, status });
  };

  app.get('/matches', allowRoles(['family'], schemas.listMatches), async ({ user }) => {
    const rows = await listFamilyMatches(database, { ownerId: user.id, now: clock.now() });
    return { items: rows.map(buildFamilyView), nextCursor: null };
  });

  app.get('/matches/:id', allowRoles(['family', 'center'], schemas.getMatch), async (request) => {
    const { params, user } = request;
    const viewer =
      user.role === 'center'
        ? { centerId: await getPartnerCenterId(database, user) }
        : { ownerId: user.id };
    return getMatch(database, { matchId: params.id, ...viewer, now: clock.now() });
  });

  app.put('/matches/:id', allowRoles(['family'], schemas.requestMatch), async (request) => {
    const { params, user, body } = request;
    return requestMatch(dependencies, { matchId: params.id, ownerId: user.id, fields: body });
  });

  app.post('/matches/:id/cancel', allowRoles(['family'], schemas.cancelMatch), async (request) =>
    cancelMatch(dependencies, { matchId: request.params.id, ownerId: request.user.id }),
  );

  app.post(
    '/matches/:id/accept',
    allowRoles(['center'], schemas.acceptMatch),
    createResponseHandler('accepted'),
  );

  app.post(
    '/matches/:id/decline',
    allowRoles(['center'], schemas.declineMatch),
    createResponseHandler('declined'),
  );

  app.get(
    '/partner/matches',
    allowRoles(['center'], schemas.listPartnerMatches),
    async (request) => {
      const { group, cursor } = request.query;
      const centerId = await getPartnerCenterId(database, request.user);
      const after = createdAtPagination.decodeCursor(cursor);
      const now = clock.now();
      const rows = await listCenterMatches(database, { centerId, group, after, now });
      const newCount = await countNewMatches(database, { centerId, now });
      return { ...createdAtPagination.buildPage(rows.map(buildCenterView)), newCount };
    },
  );
}
