/**
 * Enqueues `taskName` in the `transaction` that changes the record, so both commit or neither does.
 * `payload` holds ids only. A job with the same `jobKey` replaces the pending one.
 */
export async function enqueueJob(transaction, taskName, payload, options = {}) {
  const { delayMs = 0, jobKey = null, maxAttempts = 25 } = options;
  await transaction.execute(
    `SELECT FROM graphile_worker.add_job(
       $1, $2::json, run_at => now() + $3::float8 * interval '1 millisecond',
       job_key => $4, max_attempts => $5)`,
    [taskName, JSON.stringify(payload), delayMs, jobKey, maxAttempts],
  );
}
