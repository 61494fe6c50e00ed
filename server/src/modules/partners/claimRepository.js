import { PAGE_SIZE } from '../../database/pagination.js';

const SELECT_CLAIMS = `
  SELECT claim.*, users.phone AS contact_phone,
    claim.registration_code IS NOT NULL AS is_registration,
    coalesce(claim.registration_code, centers.institution_code) AS institution_code,
    json_build_object('name', centers.name, 'address', centers.address, 'types', centers.types)
      AS center
  FROM center_claims AS claim
  JOIN centers ON centers.id = claim.center_id
  JOIN users ON users.id = claim.user_id`;

export function findClaim(database, claimId) {
  return database.queryRow(`${SELECT_CLAIMS} WHERE claim.id = $1`, [claimId]);
}

export function findUserClaim(database, userId) {
  return database.queryRow(`${SELECT_CLAIMS} WHERE claim.user_id = $1`, [userId]);
}

export async function listClaims(database, { status, name, after }) {
  const { rows } = await database.query(
    `${SELECT_CLAIMS}
     WHERE claim.status = $1
       AND ($2 = '' OR strpos(centers.folded_name, fold_name($2)) > 0)
       AND ($3::timestamptz IS NULL OR (claim.created_at, claim.id) < ($3, $4))
     ORDER BY claim.created_at DESC, claim.id DESC LIMIT $5`,
    [status, name, after.createdAt, after.id, PAGE_SIZE + 1],
  );
  return rows;
}

export async function findApprovedCenterId(database, userId) {
  const claim = await database.queryRow(
    `SELECT center_id FROM center_claims WHERE user_id = $1 AND status = 'approved'`,
    [userId],
  );
  return claim?.centerId ?? null;
}

export async function findApprovedUserId(database, centerId) {
  const claim = await database.queryRow(
    `SELECT user_id FROM center_claims WHERE center_id = $1 AND status = 'approved'`,
    [centerId],
  );
  return claim?.userId ?? null;
}

/**
 * Serializes every change to a claim until `transaction` ends. One change can touch several claims
 * and centers, and changes are rare, so one lock replaces an ordering of row locks.
 */
export async function lockClaims(transaction) {
  await transaction.execute(`SELECT pg_advisory_xact_lock(hashtext('center_claims'))`);
}

export async function insertClaim(database, claim) {
  await database.execute(
    `INSERT INTO center_claims (id, user_id, center_id, status, contact_name, center_phone,
       listed_phone, listed_hours, registration_code, created_at)
     SELECT $1, $2, id, 'pending', $4, $5, phone, hours, $6, $7 FROM centers WHERE id = $3`,
    [
      claim.id,
      claim.userId,
      claim.centerId,
      claim.contactName,
      claim.centerPhone,
      claim.registrationCode,
      claim.createdAt,
    ],
  );
}

export async function updateClaimStatus(database, { claimId, status, reason = null }) {
  await database.execute('UPDATE center_claims SET status = $2, reason = $3 WHERE id = $1', [
    claimId,
    status,
    reason,
  ]);
}

/** Returns the rejected claims. */
export function rejectPendingClaims(database, { centerId, reason }) {
  return database.queryRows(
    `UPDATE center_claims SET status = 'rejected', reason = $2
     WHERE center_id = $1 AND status = 'pending' RETURNING id, user_id`,
    [centerId, reason],
  );
}

export async function deleteClaim(database, claimId) {
  await database.execute('DELETE FROM center_claims WHERE id = $1', [claimId]);
}
