/** Waits for the requests that `ownerId` is sending, and blocks new ones. */
export async function lockOwnerCards(transaction, ownerId) {
  await transaction.execute('SELECT FROM family_cards WHERE owner_id = $1 FOR NO KEY UPDATE', [
    ownerId,
  ]);
}

/** Returns false if `match.id` is in use, or the card has an open match with the center. */
export async function insertMatch(database, match) {
  const rowCount = await database.execute(
    `INSERT INTO matches
       (id, owner_id, card_id, center_id, service_type, preferred_days, note, created_at, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) ON CONFLICT DO NOTHING`,
    [
      match.id,
      match.ownerId,
      match.cardId,
      match.centerId,
      match.serviceType,
      match.preferredDays,
      match.note,
      match.createdAt,
      match.expiresAt,
    ],
  );
  return rowCount === 1;
}

/** Returns the updated match, or null if `matchId` is not an unanswered request to `centerId`. */
export function updateMatchResponse(database, { matchId, centerId, status, now }) {
  return database.queryRow(
    `UPDATE matches SET status = $3, responded_at = $4
     WHERE id = $1 AND center_id = $2 AND status = 'requested' AND expires_at > $4
     RETURNING id, owner_id`,
    [matchId, centerId, status, now],
  );
}

/**
 * Cancels and returns the open matches of `ownerId` or of `centerId`. `matchId` or `cardId` narrows
 * them.
 */
export async function cancelOpenMatches(database, { ownerId, centerId, matchId, cardId, now }) {
  const { rows } = await database.query(
    `UPDATE matches SET status = 'cancelled', cancelled_by = $6
     WHERE (owner_id = $1 OR center_id = $2)
       AND ($3::uuid IS NULL OR id = $3) AND ($4::uuid IS NULL OR card_id = $4)
       AND (status = 'accepted' OR status = 'requested' AND expires_at > $5)
     RETURNING id, owner_id, center_id`,
    [ownerId, centerId, matchId, cardId, now, ownerId ? 'family' : 'center'],
  );
  return rows;
}

/** Expires and returns the overdue requests of `cardId`, or of every card if it is undefined. */
export async function expireOverdueMatches(database, { cardId, now }) {
  const { rows } = await database.query(
    `UPDATE matches SET status = 'expired'
     WHERE status = 'requested' AND expires_at <= $1 AND ($2::uuid IS NULL OR card_id = $2)
     RETURNING id, owner_id, center_id`,
    [now, cardId],
  );
  return rows;
}

/** Applies to every match of `ownerId`, or only to those of `cardId`. */
export async function anonymizeMatches(database, { ownerId, cardId }) {
  await database.execute(
    `UPDATE matches SET owner_id = NULL, card_id = NULL, note = '', preferred_days = '{}'
     WHERE owner_id = $1 AND ($2::uuid IS NULL OR card_id = $2)`,
    [ownerId, cardId],
  );
}
