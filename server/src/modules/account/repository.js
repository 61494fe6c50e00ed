import { CONSENT_VERSIONS } from '@naranhi/domain';

export function findOrCreateUser(database, { phone, createdAt }) {
  return database.queryRow(
    `INSERT INTO users (phone, created_at) VALUES ($1, $2)
     ON CONFLICT (phone) DO UPDATE SET phone = $1
     RETURNING id, role`,
    [phone, createdAt],
  );
}

export function findAccount(database, userId) {
  return database.queryRow(
    `SELECT id, phone, role, language, notify_on, created_at,
       EXISTS (SELECT FROM consents WHERE user_id = $1 AND kind = 'healthData')
         AS has_health_data_consent
     FROM users WHERE id = $1`,
    [userId],
  );
}

export async function listOperatorIds(database) {
  const rows = await database.queryRows(`SELECT id FROM users WHERE role = 'operator' ORDER BY id`);
  return rows.map(({ id }) => id);
}

/** Leaves each undefined property unchanged. */
export async function updateUser(database, { userId, role, language, notifyOn }) {
  await database.execute(
    `UPDATE users SET
       role = coalesce($2, role),
       language = coalesce($3, language),
       notify_on = coalesce($4, notify_on)
     WHERE id = $1`,
    [userId, role, language, notifyOn],
  );
}

export async function deleteUser(database, userId) {
  await database.execute('DELETE FROM users WHERE id = $1', [userId]);
}

/** `kind` is a key of CONSENT_VERSIONS. A repeated consent keeps its first `grantedAt`. */
export async function recordConsent(database, { userId, kind, subjectId = null, grantedAt }) {
  await database.execute(
    `INSERT INTO consents (user_id, kind, version, subject_id, granted_at)
     VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING`,
    [userId, kind, CONSENT_VERSIONS[kind], subjectId, grantedAt],
  );
}
