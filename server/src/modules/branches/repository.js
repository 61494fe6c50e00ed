import { bundledRoutesByRegionCode } from './bundledRoutes.js';

const SELECT_CONFIRMATIONS = `
  SELECT region_code, branch_name, fax_number, confirmed_at, true AS is_confirmed
  FROM branch_confirmations`;

/** Returns null for an unknown `regionCode`. `faxNumber` is national digits. */
export async function findBranchRoute(database, regionCode) {
  const bundledRoute = bundledRoutesByRegionCode.get(regionCode);
  if (!bundledRoute) return null;

  const confirmation = await database.queryRow(`${SELECT_CONFIRMATIONS} WHERE region_code = $1`, [
    regionCode,
  ]);
  return { ...bundledRoute, ...confirmation };
}

export async function listBranchRoutes(database) {
  const rows = await database.queryRows(SELECT_CONFIRMATIONS);
  const confirmationsByRegionCode = new Map(rows.map((row) => [row.regionCode, row]));
  return [...bundledRoutesByRegionCode.values()].map((bundledRoute) => ({
    ...bundledRoute,
    ...confirmationsByRegionCode.get(bundledRoute.regionCode),
  }));
}

export async function upsertConfirmation(
  database,
  { regionCode, branchName, faxNumber, confirmedAt },
) {
  await database.execute(
    `INSERT INTO branch_confirmations (region_code, branch_name, fax_number, confirmed_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (region_code) DO UPDATE SET branch_name = $2, fax_number = $3, confirmed_at = $4`,
    [regionCode, branchName, faxNumber, confirmedAt],
  );
}

/** Returns the number of queued applications by region code, for the unconfirmed districts. */
export async function countWaitingApplications(database) {
  const rows = await database.queryRows(
    `SELECT region_code, count(*) FROM deliveries
     WHERE due_at IS NOT NULL AND region_code NOT IN (SELECT region_code FROM branch_confirmations)
     GROUP BY region_code`,
  );
  return new Map(rows.map(({ regionCode, count }) => [regionCode, count]));
}
