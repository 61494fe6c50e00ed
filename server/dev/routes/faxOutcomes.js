import { defineEnum, defineObject } from '../../src/schemas.js';
import { FAX_OUTCOMES } from '../fakes/faxSender.js';

const schema = { body: defineObject({ outcome: defineEnum(FAX_OUTCOMES) }) };

/** Sets the fake FaxSender's outcome for one fax number, so that parallel flow tests can differ. */
export default async function registerFaxOutcomeRoutes(app) {
  app.put('/fax-outcomes/:faxNumber', { schema, config: { isPublic: true } }, async (request) => {
    app.dependencies.faxSender.setOutcome(request.params.faxNumber, request.body.outcome);
    return request.body;
  });
}
