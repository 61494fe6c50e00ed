const TABLE_COLUMNS = 'year, status, fees, edited_at';

export function listFeeTables(database) {
  return database.queryRows(`SELECT ${TABLE_COLUMNS} FROM fee_tables ORDER BY year DESC`);
}

export function findFeeTable(database, year) {
  return database.queryRow(`SELECT ${TABLE_COLUMNS} FROM fee_tables WHERE year = $1`, [year]);
}

/** Leaves a table that an operator has edited unchanged. */
export async function installBundledFeeTable(database, { year, status, fees }) {
  await database.execute(
    `INSERT INTO fee_tables (year, status, fees) VALUES ($1, $2, $3)
     ON CONFLICT (year) DO UPDATE SET status = $2, fees = $3 WHERE fee_tables.edited_at IS NULL`,
    [year, status, fees],
  );
}

/** Returns null if `year` already has a table. */
export function insertFeeTable(database, { year, status, fees }) {
  return database.queryRow(
    `INSERT INTO fee_tables (year, status, fees) VALUES ($1, $2, $3)
     ON CONFLICT (year) DO NOTHING RETURNING ${TABLE_COLUMNS}`,
    [year, status, fees],
  );
}

/** Replaces only the sections that `fees` holds. Returns null if `year` has no table. */
export function updateFeeTable(database, { year, status, fees = {}, editedAt }) {
  return database.queryRow(
    `UPDATE fee_tables SET status = coalesce($2, status), fees = fees || $3, edited_at = $4
     WHERE year = $1 RETURNING ${TABLE_COLUMNS}`,
    [year, status, fees, editedAt],
  );
}
