const ATTACHMENT_COLUMNS = 'id, application_id, kind, mime_type, page_count';

export function listAttachments(database, applicationId) {
  return database.queryRows(
    `SELECT ${ATTACHMENT_COLUMNS} FROM attachments
     WHERE application_id = $1 ORDER BY sequence_number`,
    [applicationId],
  );
}

/** Returns null unless `attachmentId` belongs to an application of `ownerId`. */
export function findAttachment(database, { attachmentId, ownerId }) {
  return database.queryRow(
    `SELECT application_id, encrypted_thumbnail
     FROM attachments JOIN applications ON applications.id = application_id
     WHERE attachments.id = $1 AND owner_id = $2`,
    [attachmentId, ownerId],
  );
}

export function findPage(database, { attachmentId, pageNumber }) {
  return database.queryRow(
    'SELECT encrypted_png FROM attachment_pages WHERE attachment_id = $1 AND page_number = $2',
    [attachmentId, pageNumber],
  );
}

/** Returns the pages of the attachments of `kinds`, in the order of `kinds` and then of upload. */
export function listPages(database, { applicationId, kinds }) {
  return database.queryRows(
    `SELECT kind, encrypted_png FROM attachments JOIN attachment_pages ON attachment_id = id
     WHERE application_id = $1 AND kind = ANY($2)
     ORDER BY array_position($2, kind), sequence_number, page_number`,
    [applicationId, kinds],
  );
}

/** Returns null if `attachment.id` exists. */
export async function insertAttachment(transaction, attachment) {
  const { id, applicationId, kind, mimeType, encryptedThumbnail, encryptedPngs } = attachment;
  const row = await transaction.queryRow(
    `INSERT INTO attachments (${ATTACHMENT_COLUMNS}, encrypted_thumbnail)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (id) DO NOTHING RETURNING ${ATTACHMENT_COLUMNS}`,
    [id, applicationId, kind, mimeType, encryptedPngs.length, encryptedThumbnail],
  );
  if (!row) return null;

  await transaction.execute(
    `INSERT INTO attachment_pages (attachment_id, encrypted_png, page_number)
     SELECT $1, * FROM unnest($2::bytea[]) WITH ORDINALITY`,
    [id, encryptedPngs],
  );
  return row;
}

export async function deleteAttachment(transaction, attachmentId) {
  await transaction.execute('DELETE FROM attachments WHERE id = $1', [attachmentId]);
}

export async function deleteAllAttachments(transaction, applicationId) {
  await transaction.execute('DELETE FROM attachments WHERE application_id = $1', [applicationId]);
}

/** Deletes the draft's packet, which holds the previous attachments, and restarts its retention. */
export async function markDraftChanged(transaction, { applicationId, updatedAt }) {
  await transaction.execute(
    `WITH packet AS (DELETE FROM packets WHERE application_id = $1)
     UPDATE applications
     SET content_revision = content_revision + 1, updated_at = $2, erased_at = NULL WHERE id = $1`,
    [applicationId, updatedAt],
  );
}
