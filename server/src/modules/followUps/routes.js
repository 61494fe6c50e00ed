import { getApplicationKey } from '../applications/routes.js';
import * as schemas from './schemas.js';
import { getFollowUp, openDoctorNote, recordDecision, updateFollowUp } from './service.js';

const config = { roles: ['family'] };

export default async function registerFollowUpRoutes(app) {
  const { dependencies } = app;

  app.get('/applications/:id/follow-up', { schema: schemas.getFollowUp, config }, async (request) =>
    getFollowUp(dependencies, getApplicationKey(request)),
  );

  app.patch(
    '/applications/:id/follow-up',
    { schema: schemas.updateFollowUp, config },
    async (request) => updateFollowUp(dependencies, getApplicationKey(request), request.body),
  );

  app.put(
    '/applications/:id/decision',
    { schema: schemas.recordDecision, config },
    async (request) => recordDecision(dependencies, getApplicationKey(request), request.body),
  );

  app.put(
    '/applications/:id/doctor-note',
    { schema: schemas.openDoctorNote, config },
    async (request) => openDoctorNote(dependencies, getApplicationKey(request)),
  );
}
