import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;
const TIMEOUT_MS = 20_000;

async function waitForBlockedQueries(database, expectedCount) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  const sql = `SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  while ((await database.queryRow(sql)).count < expectedCount) {
    await sleep(POLL_INTERVAL_MS, null, { signal });
  }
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
