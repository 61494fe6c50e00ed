import { createdAtPagination } from '../../database/pagination.js';
import { allowRoles } from '../../routeOptions.js';
import { getPartnerCenterId } from './access.js';
import { findProfile } from './centerRepository.js';
import { findUserClaim, listClaims } from './claimRepository.js';
import { submitClaim, withdrawClaim } from './claimService.js';
import { savePin, saveProfile } from './profileService.js';
import { reviewClaim } from './reviewService.js';
import * as schemas from './schemas.js';

export default async function registerPartnerRoutes(app) {
  const { dependencies } = app;
  const { database } = dependencies;

  app.get('/center-claim', allowRoles(['center'], schemas.getOwnCenterClaim), async ({ user }) => ({
    claim: await findUserClaim(database, user.id),
  }));

  app.put(
    '/center-claims/:id',
    allowRoles(['center'], schemas.submitCenterClaim),
    async ({ params, user, body }) =>
      submitClaim(dependencies, { claimId: params.id, userId: user.id, fields: body }),
  );

  app.delete(
    '/center-claims/:id',
    allowRoles(['center'], schemas.withdrawCenterClaim),
    async (request, reply) => {
      await withdrawClaim(dependencies, { claimId: request.params.id, userId: request.user.id });
      return reply.code(204).send();
    },
  );

  app.get(
    '/center-claims',
    allowRoles(['operator'], schemas.listCenterClaims),
    async ({ query }) => {
      const after = createdAtPagination.decodeCursor(query.cursor);
      return createdAtPagination.buildPage(await listClaims(database, { ...query, after }));
    },
  );

  for (const action of ['approve', 'reject', 'revoke']) {
    const options = allowRoles(['operator'], schemas.defineReview(action));
    app.post(`/center-claims/:id/${action}`, options, async ({ params, user, body }) => {
      const reason = action === 'approve' ? null : body.reason;
      return reviewClaim(dependencies, { claimId: params.id, operatorId: user.id, action, reason });
    });
  }

  app.get('/partner/profile', allowRoles(['center'], schemas.getPartnerProfile), async ({ user }) =>
    findProfile(database, await getPartnerCenterId(database, user)),
  );

  app.put(
    '/partner/profile',
    allowRoles(['center'], schemas.savePartnerProfile),
    async ({ user, body }) =>
      saveProfile(dependencies, {
        centerId: await getPartnerCenterId(database, user),
        fields: body,
      }),
  );

  app.put('/partner/pin', allowRoles(['center'], schemas.savePartnerPin), async ({ user, body }) =>
    savePin(dependencies, { centerId: await getPartnerCenterId(database, user), point: body }),
  );
}
