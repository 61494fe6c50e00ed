export async function deleteCardDrafts(database, cardId) {
  await database.execute("DELETE FROM applications WHERE card_id = $1 AND status = 'draft'", [
    cardId,
  ]);
}

export async function lockApplicationsOfOwner(transaction, ownerId) {
  await transaction.execute('SELECT FROM applications WHERE owner_id = $1 FOR UPDATE', [ownerId]);
}

export async function listPendingFaxIds(database, ownerId) {
  const rows = await database.queryRows(
    `SELECT attempt.fax_id FROM fax_attempts attempt
     JOIN applications application ON application.id = attempt.application_id
     WHERE application.owner_id = $1 AND attempt.status = 'pending' AND attempt.fax_id IS NOT NULL`,
    [ownerId],
  );
  return rows.map(({ faxId }) => faxId);
}

export async function insertAnonymizedRows(database, { ownerId, anonymizedAt }) {
  await database.execute(
    `INSERT INTO anonymized_applications
       (type, branch_name, status, created_at, sent_at, anonymized_at)
     SELECT type, branch_name, status, created_at,
       coalesce(filed_elsewhere_date::timestamp AT TIME ZONE 'Asia/Seoul', finished_at), $2
     FROM applications JOIN deliveries ON application_id = id
     WHERE owner_id = $1 AND status = 'sent' AND parent_id IS NULL`,
    [ownerId, anonymizedAt],
  );
}

export async function deleteExpiredAnonymizedRows(database, now) {
  await database.execute(
    "DELETE FROM anonymized_applications WHERE anonymized_at <= $1::timestamptz - interval '1 year'",
    [now],
  );
}
