import { parsePhone, validateBranchRoute } from '@naranhi/domain';
import { assertValid, NotFoundError } from '../../errors.js';
import { scheduleDueDeliveries } from '../delivery/scheduling.js';
import { logOperatorAction } from '../operatorActions/repository.js';
import * as repository from './repository.js';

export async function getBranchRoute(database, regionCode) {
  const route = await repository.findBranchRoute(database, regionCode);
  if (!route) throw new NotFoundError('District');
  return route;
}

/** Lists every district, those with the most waiting applications first. */
export async function listBranchRoutes(database) {
  const routes = await repository.listBranchRoutes(database);
  const waitingCounts = await repository.countWaitingApplications(database);
  return routes
    .map((route) => ({ ...route, waitingCount: waitingCounts.get(route.regionCode) ?? 0 }))
    .sort((first, second) => second.waitingCount - first.waitingCount);
}

/** Confirms or corrects the district's route, and releases its waiting applications. */
export function confirmBranchRoute({ database, clock }, { regionCode, operatorId, fields }) {
  assertValid(validateBranchRoute(fields));
  const { branchName } = fields;
  const faxNumber = parsePhone(fields.faxNumber);
  const now = clock.now();

  return database.runTransaction(async (transaction) => {
    const previousRoute = await getBranchRoute(transaction, regionCode);
    await repository.upsertConfirmation(transaction, {
      regionCode,
      branchName,
      faxNumber,
      confirmedAt: now,
    });
    await logOperatorAction(transaction, {
      operatorId,
      action: 'confirmBranchRoute',
      targetId: regionCode,
      details: { branchName, faxNumber, previousFaxNumber: previousRoute.faxNumber },
      createdAt: now,
    });
    await scheduleDueDeliveries(transaction, { now, regionCode });
    return getBranchRoute(transaction, regionCode);
  });
}
