import { allowRoles } from '../../routeOptions.js';
import { getApplicationKey } from '../applications/routes.js';
import * as schemas from './schemas.js';
import { getFollowUp, openDoctorNote, recordDecision, updateFollowUp } from './service.js';

export default async function registerFollowUpRoutes(app) {
  const { dependencies } = app;

  app.get(
    '/applications/:id/follow-up',
    allowRoles(['family'], schemas.getFollowUp),
    async (request) => getFollowUp(dependencies, getApplicationKey(request)),
  );

  app.patch(
    '/applications/:id/follow-up',
    allowRoles(['family'], schemas.updateFollowUp),
    async (request) => updateFollowUp(dependencies, getApplicationKey(request), request.body),
  );

  app.put(
    '/applications/:id/decision',
    allowRoles(['family'], schemas.recordDecision),
    async (request) => recordDecision(dependencies, getApplicationKey(request), request.body),
  );

  app.put(
    '/applications/:id/doctor-note',
    allowRoles(['family'], schemas.openDoctorNote),
    async (request) => openDoctorNote(dependencies, getApplicationKey(request)),
  );
}
