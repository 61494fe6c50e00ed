import { createdAtPagination } from '../../database/pagination.js';
import { allowRoles } from '../../routeOptions.js';
import { getPartnerCenterId } from '../partners/access.js';
import { searchOpenJobPosts } from './repository.js';
import * as schemas from './schemas.js';
import { closeJobPost, getJobPost, listPartnerJobPosts, saveJobPost } from './service.js';

const { buildPage, decodeCursor } = createdAtPagination;

export default async function registerJobPostRoutes(app) {
  const { dependencies } = app;
  const { database } = dependencies;

  async function getJobPostKey({ params, user }) {
    const centerId = user.role === 'center' ? await getPartnerCenterId(database, user) : null;
    return { jobPostId: params.id, centerId };
  }

  app.get('/job-posts', allowRoles(['worker'], schemas.searchJobPosts), async ({ query }) =>
    buildPage(await searchOpenJobPosts(database, { ...query, after: decodeCursor(query.cursor) })),
  );

  app.get('/job-posts/:id', allowRoles(['worker', 'center'], schemas.getJobPost), async (request) =>
    getJobPost(database, await getJobPostKey(request)),
  );

  app.put('/job-posts/:id', allowRoles(['center'], schemas.saveJobPost), async (request) =>
    saveJobPost(dependencies, { ...(await getJobPostKey(request)), fields: request.body }),
  );

  app.post('/job-posts/:id/close', allowRoles(['center'], schemas.closeJobPost), async (request) =>
    closeJobPost(dependencies, await getJobPostKey(request)),
  );

  app.get(
    '/partner/job-posts',
    allowRoles(['center'], schemas.listPartnerJobPosts),
    async (request) => {
      const { status, cursor } = request.query;
      const centerId = await getPartnerCenterId(database, request.user);
      const after = decodeCursor(cursor);
      return buildPage(await listPartnerJobPosts(database, { centerId, status, after }));
    },
  );
}
