const CARD_COLUMNS = `id, owner_id, name, birth_date, sex, relation, address, region_code,
  neighborhood, lat, lng, grade, grade_expiry`;

export function listCards(database, ownerId) {
  return database.queryRows(
    `SELECT ${CARD_COLUMNS} FROM family_cards
     WHERE owner_id = $1 AND deleted_at IS NULL ORDER BY created_at, id`,
    [ownerId],
  );
}

/** Returns null if `cardId` is deleted or is not a card of `ownerId`. */
export function findCard(database, { cardId, ownerId }) {
  return database.queryRow(
    `SELECT ${CARD_COLUMNS} FROM family_cards
     WHERE id = $1 AND owner_id = $2 AND deleted_at IS NULL`,
    [cardId, ownerId],
  );
}

/** Returns `{ grade }` or null, and blocks the card's deletion until `transaction` ends. */
export function lockCard(transaction, { cardId, ownerId }) {
  return transaction.queryRow(
    `SELECT grade FROM family_cards
     WHERE id = $1 AND owner_id = $2 AND deleted_at IS NULL FOR NO KEY UPDATE`,
    [cardId, ownerId],
  );
}

export async function countOtherCards(database, { cardId, ownerId }) {
  const { count } = await database.queryRow(
    'SELECT count(*) FROM family_cards WHERE id <> $1 AND owner_id = $2 AND deleted_at IS NULL',
    [cardId, ownerId],
  );
  return count;
}

/** Returns null if `card.id` is deleted or belongs to another user. */
export function upsertCard(database, card) {
  return database.queryRow(
    `INSERT INTO family_cards (${CARD_COLUMNS}, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
     ON CONFLICT (id) DO UPDATE SET
       name = $3, birth_date = $4, sex = $5, relation = $6, address = $7, region_code = $8,
       neighborhood = $9, lat = $10, lng = $11, grade = $12, grade_expiry = $13
     WHERE family_cards.owner_id = $2 AND family_cards.deleted_at IS NULL
     RETURNING ${CARD_COLUMNS}`,
    [
      card.id,
      card.ownerId,
      card.name,
      card.birthDate,
      card.sex,
      card.relation,
      card.address,
      card.regionCode,
      card.neighborhood,
      card.lat,
      card.lng,
      card.grade,
      card.gradeExpiry,
      card.createdAt,
    ],
  );
}

export async function updateCardGrade(database, { cardId, grade, gradeExpiry }) {
  await database.execute(
    'UPDATE family_cards SET grade = $2, grade_expiry = $3 WHERE id = $1 AND deleted_at IS NULL',
    [cardId, grade, gradeExpiry],
  );
}

/** Returns false if `cardId` is not a card of `ownerId`. Repeating it succeeds. */
export async function markCardDeleted(database, { cardId, ownerId, deletedAt }) {
  const rowCount = await database.execute(
    'UPDATE family_cards SET deleted_at = coalesce(deleted_at, $3) WHERE id = $1 AND owner_id = $2',
    [cardId, ownerId, deletedAt],
  );
  return rowCount === 1;
}
