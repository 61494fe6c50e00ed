const ATTEMPT_COLUMNS = 'id, application_id, fax_number, fax_id, status, started_at';

export function insertAttempt(database, { applicationId, faxNumber, startedAt }) {
  return database.queryRow(
    `INSERT INTO fax_attempts (application_id, fax_number, started_at) VALUES ($1, $2, $3)
     RETURNING ${ATTEMPT_COLUMNS}`,
    [applicationId, faxNumber, startedAt],
  );
}

export function findAttemptByFaxId(database, faxId) {
  return database.queryRow(`SELECT ${ATTEMPT_COLUMNS} FROM fax_attempts WHERE fax_id = $1`, [
    faxId,
  ]);
}

/** An application has a pending attempt exactly while its status is `sending`. */
export function findPendingAttempt(database, applicationId) {
  return database.queryRow(
    `SELECT ${ATTEMPT_COLUMNS} FROM fax_attempts WHERE application_id = $1 AND status = 'pending'`,
    [applicationId],
  );
}

/** Returns the attempts of all `applicationIds`, oldest first. */
export function listAttempts(database, applicationIds) {
  return database.queryRows(
    `SELECT ${ATTEMPT_COLUMNS} FROM fax_attempts WHERE application_id = ANY($1) ORDER BY id`,
    [applicationIds],
  );
}

export async function updateAttemptFaxId(database, attemptId, faxId) {
  await database.execute('UPDATE fax_attempts SET fax_id = $2 WHERE id = $1', [attemptId, faxId]);
}

export async function updateAttemptStatus(database, attemptId, status) {
  await database.execute('UPDATE fax_attempts SET status = $2 WHERE id = $1', [attemptId, status]);
}
