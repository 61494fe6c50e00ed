import { allowRoles } from '../../routeOptions.js';
import { listFeeTables } from './repository.js';
import * as schemas from './schemas.js';
import { addFeeTable, updateFeeTable } from './service.js';

export default async function registerFeeRoutes(app) {
  const { dependencies } = app;

  app.get('/fee-tables', { schema: schemas.listFeeTables }, async () => ({
    items: await listFeeTables(dependencies.database),
    nextCursor: null,
  }));

  app.put(
    '/fee-tables/:year',
    allowRoles(['operator'], schemas.addFeeTable),
    async ({ params, user }) =>
      addFeeTable(dependencies, { year: params.year, operatorId: user.id }),
  );

  app.patch(
    '/fee-tables/:year',
    allowRoles(['operator'], schemas.updateFeeTable),
    async ({ params, user, body }) =>
      updateFeeTable(dependencies, { year: params.year, operatorId: user.id, changes: body }),
  );
}
