import { waitUntil } from './waitUntil.js';

function waitForBlockedQueries(database, expectedCount) {
  const sql = `SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  const areBlocked = async () => (await database.queryRow(sql)).count >= expectedCount;
  return waitUntil(areBlocked, { intervalMs: 5 });
}

/**
 * Makes a race deterministic. It locks the row `id` of `table`, starts each of `operations` and
 * waits until it blocks, then releases the lock. They overlap, and reach the row in array order.
 */
export async function raceForRow(database, { table, id }, operations) {
  const promises = [];
  await database.runTransaction(async (transaction) => {
    await transaction.query(`SELECT FROM ${table} WHERE id = $1 FOR UPDATE`, [id]);
    for (const operation of operations) {
      promises.push(Promise.resolve(operation()));
      await waitForBlockedQueries(database, promises.length);
    }
  });
  return Promise.all(promises);
}
