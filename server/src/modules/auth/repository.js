export async function replaceSignInCode(database, { phoneHash, codeHash, expiresAt }) {
  await database.execute(
    `INSERT INTO sign_in_codes (phone_hash, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (phone_hash) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [phoneHash, codeHash, expiresAt],
  );
}

/** Returns the attempt count, this attempt included, or null if there is no unexpired code. */
export async function incrementAttemptCount(database, { phoneHash, now }) {
  const row = await database.queryRow(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE phone_hash = $1 AND expires_at > $2
     RETURNING attempt_count`,
    [phoneHash, now],
  );
  return row?.attemptCount ?? null;
}

/** Returns true for the single caller that deleted the matching code. */
export async function consumeSignInCode(database, { phoneHash, codeHash }) {
  const rowCount = await database.execute(
    'DELETE FROM sign_in_codes WHERE phone_hash = $1 AND code_hash = $2',
    [phoneHash, codeHash],
  );
  return rowCount === 1;
}

export async function insertSession(database, { tokenHash, userId, expiresAt }) {
  await database.execute(
    'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)',
    [tokenHash, userId, expiresAt],
  );
}

/**
 * `tokenNumber` is the position of the session's hash in `tokenHashes`, counted from 1. The
 * subquery hides the array's length, or PostgreSQL would plan the statement again on every call.
 */
export function listSessionUsers(database, { tokenHashes, now }) {
  return database.queryRows(
    `SELECT token_number, users.id, users.phone, users.role, sessions.id AS session_id
     FROM unnest((SELECT $1::bytea[])) WITH ORDINALITY AS tokens (token_hash, token_number)
     JOIN sessions USING (token_hash) JOIN users ON users.id = sessions.user_id
     WHERE sessions.expires_at > $2`,
    [tokenHashes, now],
  );
}

export async function deleteSession(database, sessionId) {
  await database.execute('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteExpiredCredentials(database, now) {
  await database.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
  await database.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
  await database.query('DELETE FROM rate_limit_counters WHERE expires_at <= $1', [now]);
}
