const RESULT_COLUMNS = `id, owner_id, card_id, language, speech_factors, estimate, measurements,
  timeline, method_version, created_at`;

export function listVoiceResults(database, ownerId) {
  return database.queryRows(
    `SELECT ${RESULT_COLUMNS} FROM voice_results
     WHERE owner_id = $1 ORDER BY created_at DESC, id DESC`,
    [ownerId],
  );
}

export function findVoiceResult(database, { resultId, ownerId }) {
  return database.queryRow(
    `SELECT ${RESULT_COLUMNS} FROM voice_results WHERE id = $1 AND owner_id = $2`,
    [resultId, ownerId],
  );
}

/**
 * Inserts nothing if `result.id` exists, or if the account or the card was deleted during scoring.
 * The row locks make a concurrent deletion wait, so that it then deletes this result too.
 */
export async function insertVoiceResult(database, result) {
  await database.execute(
    `INSERT INTO voice_results (${RESULT_COLUMNS})
     SELECT $1, $2, $3, $4, $5, $6, $7, $8, $9, $10
     WHERE EXISTS (SELECT FROM users WHERE id = $2::uuid FOR KEY SHARE)
       AND ($3::uuid IS NULL
         OR EXISTS (SELECT FROM family_cards WHERE id = $3 AND deleted_at IS NULL FOR SHARE))
     ON CONFLICT (id) DO NOTHING`,
    [
      result.id,
      result.ownerId,
      result.cardId,
      result.language,
      result.speechFactors,
      result.estimate,
      result.measurements,
      result.timeline,
      result.methodVersion,
      result.createdAt,
    ],
  );
}

/** Returns false if `resultId` is not a result of `ownerId`. */
export async function deleteVoiceResult(database, { resultId, ownerId }) {
  const rowCount = await database.execute(
    'DELETE FROM voice_results WHERE id = $1 AND owner_id = $2',
    [resultId, ownerId],
  );
  return rowCount === 1;
}

export async function deleteCardVoiceResults(database, cardId) {
  await database.execute('DELETE FROM voice_results WHERE card_id = $1', [cardId]);
}
