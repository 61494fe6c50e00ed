import { createdAtPagination } from '../../database/pagination.js';
import { NotFoundError } from '../../errors.js';
import { allowRoles } from '../../routeOptions.js';
import { getPartnerCenterId } from '../partners/access.js';
import { findVisibleResume, findWorkerResume, searchVisibleResumes } from './repository.js';
import * as schemas from './schemas.js';
import { saveResume } from './service.js';
import { buildFullResume, buildMaskedResume } from './views.js';

export default async function registerResumeRoutes(app) {
  const { dependencies } = app;
  const { database } = dependencies;

  const allowPartners = (schema) => ({
    ...allowRoles(['center'], schema),
    preHandler: ({ user }) => getPartnerCenterId(database, user),
  });

  app.get('/resume', allowRoles(['worker'], schemas.getOwnResume), async ({ user }) => {
    const resume = await findWorkerResume(database, user.id);
    return { resume: resume && buildFullResume(resume) };
  });

  app.put('/resume', allowRoles(['worker'], schemas.saveResume), async ({ user, body }) =>
    saveResume(dependencies, { workerId: user.id, fields: body }),
  );

  app.get('/resumes', allowPartners(schemas.searchResumes), async ({ query }) => {
    const after = createdAtPagination.decodeCursor(query.cursor);
    const resumes = await searchVisibleResumes(database, { ...query, after });
    return createdAtPagination.buildPage(resumes.map(buildMaskedResume));
  });

  app.get('/resumes/:id', allowPartners(schemas.getResume), async ({ params }) => {
    const resume = await findVisibleResume(database, params.id);
    if (!resume) throw new NotFoundError('Resume');
    return buildMaskedResume(resume);
  });
}
