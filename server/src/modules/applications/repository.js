const SUMMARY_COLUMNS = `id, card_id, type, change_type, status, decision, step, encrypted_form_data,
  created_at, updated_at, edited_at, finished_at, filed_elsewhere_date, erased_at`;
const ALL_COLUMNS = `${SUMMARY_COLUMNS}, owner_id, parent_id, content_revision,
  encrypted_signatures, revoked_signature_hashes, unconfirmed_file_ids`;

/** Excludes the doctor's notes that follow an application. */
export function listApplicationRows(database, ownerId) {
  return database.queryRows(
    `SELECT ${SUMMARY_COLUMNS} FROM applications
     WHERE owner_id = $1 AND parent_id IS NULL ORDER BY created_at DESC, id DESC`,
    [ownerId],
  );
}

export function findApplicationRow(database, { applicationId, ownerId }) {
  return database.queryRow(
    `SELECT ${ALL_COLUMNS} FROM applications WHERE id = $1 AND owner_id = $2`,
    [applicationId, ownerId],
  );
}

/** Like `findApplicationRow`, and holds the row's lock until `transaction` ends. */
export function lockApplicationRow(transaction, { applicationId, ownerId }) {
  return transaction.queryRow(
    `SELECT ${ALL_COLUMNS} FROM applications WHERE id = $1 AND owner_id = $2 FOR UPDATE`,
    [applicationId, ownerId],
  );
}

export async function countDrafts(database, ownerId) {
  const { count } = await database.queryRow(
    `SELECT count(*) FROM applications WHERE owner_id = $1 AND status = 'draft'`,
    [ownerId],
  );
  return count;
}

/** Returns null if `draft.id` is not a draft of `draft.ownerId` for `draft.cardId`. */
export function upsertDraft(database, draft) {
  return database.queryRow(
    `INSERT INTO applications (id, owner_id, card_id, type, change_type, step, encrypted_form_data,
       encrypted_signatures, revoked_signature_hashes, content_revision, edited_at, updated_at,
       created_at, unconfirmed_file_ids)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $12, $13)
     ON CONFLICT (id) DO UPDATE SET
       type = $4, change_type = $5, step = $6, encrypted_form_data = $7, encrypted_signatures = $8,
       revoked_signature_hashes = $9, content_revision = $10, edited_at = $11, updated_at = $12,
       unconfirmed_file_ids = $13, erased_at = NULL
     WHERE applications.owner_id = $2 AND applications.card_id = $3
       AND applications.status = 'draft'
     RETURNING ${SUMMARY_COLUMNS}`,
    [
      draft.id,
      draft.ownerId,
      draft.cardId,
      draft.type,
      draft.changeType,
      draft.step,
      draft.encryptedFormData,
      draft.encryptedSignatures,
      draft.revokedSignatureHashes,
      draft.contentRevision,
      draft.editedAt,
      draft.updatedAt,
      draft.unconfirmedFileIds,
    ],
  );
}

export async function deleteApplicationRow(database, applicationId) {
  await database.execute('DELETE FROM applications WHERE id = $1', [applicationId]);
}
