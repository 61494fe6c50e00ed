const RESULT_COLUMNS = `id, card_id, kind, answers, has_dementia, area_scores, total, estimate,
  requires_dementia_diagnosis, criteria_version, created_at`;

export function listTestResults(database, ownerId) {
  return database.queryRows(
    `SELECT ${RESULT_COLUMNS} FROM test_results
     WHERE owner_id = $1 ORDER BY created_at DESC, id DESC`,
    [ownerId],
  );
}

export function findTestResult(database, { resultId, ownerId }) {
  return database.queryRow(
    `SELECT ${RESULT_COLUMNS} FROM test_results WHERE id = $1 AND owner_id = $2`,
    [resultId, ownerId],
  );
}

export async function countOtherTestResults(database, { resultId, ownerId }) {
  const { count } = await database.queryRow(
    'SELECT count(*) FROM test_results WHERE id <> $1 AND owner_id = $2',
    [resultId, ownerId],
  );
  return count;
}

/**
 * Of an existing result, changes only the card, and only to a `result.cardId` that is set. Returns
 * null if it changes nothing, as when `result.cardId` is not a current card of the owner.
 * The lock on the card keeps a concurrent card deletion from leaving the new row behind.
 */
export function upsertTestResult(database, result) {
  return database.queryRow(
    `INSERT INTO test_results (${RESULT_COLUMNS}, owner_id)
     SELECT $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12
     WHERE $2::uuid IS NULL OR EXISTS (
       SELECT FROM family_cards WHERE id = $2 AND owner_id = $12 AND deleted_at IS NULL FOR SHARE)
     ON CONFLICT (id) DO UPDATE SET card_id = $2 WHERE test_results.owner_id = $12 AND $2 IS NOT NULL
     RETURNING ${RESULT_COLUMNS}`,
    [
      result.id,
      result.cardId,
      result.kind,
      result.answers,
      result.hasDementia,
      result.areaScores,
      result.total,
      result.estimate,
      result.requiresDementiaDiagnosis,
      result.criteriaVersion,
      result.createdAt,
      result.ownerId,
    ],
  );
}

/** Returns false if `resultId` is not a result of `ownerId`. */
export async function deleteTestResult(database, { resultId, ownerId }) {
  const rowCount = await database.execute(
    'DELETE FROM test_results WHERE id = $1 AND owner_id = $2',
    [resultId, ownerId],
  );
  return rowCount === 1;
}

export async function deleteCardTestResults(database, cardId) {
  await database.execute('DELETE FROM test_results WHERE card_id = $1', [cardId]);
}
