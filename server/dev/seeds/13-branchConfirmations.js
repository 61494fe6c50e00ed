import { listBranchRoutes, upsertConfirmation } from '../../src/modules/branches/repository.js';

/** The fake FaxSender dials nobody, so every bundled number can count as confirmed. */
export default async function confirmAllBranches({ database, clock }) {
  const routes = await listBranchRoutes(database);
  await database.runTransaction(async (transaction) => {
    for (const route of routes.filter(({ isConfirmed }) => !isConfirmed)) {
      await upsertConfirmation(transaction, { ...route, confirmedAt: clock.now() });
    }
  });
}
