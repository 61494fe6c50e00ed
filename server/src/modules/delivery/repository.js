import { PAGE_SIZE } from '../../database/pagination.js';

const SELECT_DELIVERIES = `
  SELECT application.id AS application_id, application.owner_id, application.card_id,
    application.parent_id, application.type, application.change_type, application.status,
    application.created_at, application.updated_at, application.finished_at,
    application.filed_elsewhere_date, application.erased_at,
    card.name AS card_name, card.deleted_at IS NOT NULL AS is_card_deleted,
    delivery.packet_id, delivery.page_count, delivery.has_doctor_note, delivery.region_code,
    delivery.branch_name AS insurer_branch, delivery.fax_number, delivery.queued_at,
    coalesce(delivery.failed_attempt_count, 0) AS failed_attempt_count, delivery.failure_reason,
    delivery.due_at,
    application.status = 'queued' AND confirmation.region_code IS NULL AS is_awaiting_confirmation
  FROM applications application
  JOIN family_cards card ON card.id = application.card_id
  LEFT JOIN deliveries delivery ON delivery.application_id = application.id
  LEFT JOIN branch_confirmations confirmation ON confirmation.region_code = delivery.region_code`;

/** Returns the application's delivery state. A draft has null in each column of `deliveries`. */
export function findDelivery(database, applicationId) {
  return database.queryRow(`${SELECT_DELIVERIES} WHERE application.id = $1`, [applicationId]);
}

/**
 * Every transition holds this lock. The read is a second statement so that the joined tables show
 * what the previous lock holder committed.
 */
export async function lockDelivery(transaction, applicationId) {
  await transaction.execute('SELECT FROM applications WHERE id = $1 FOR UPDATE', [applicationId]);
  return findDelivery(transaction, applicationId);
}

export async function saveDelivery(transaction, delivery) {
  await transaction.execute(
    `WITH application AS (
       UPDATE applications
       SET status = $12, finished_at = $13, updated_at = $14, filed_elsewhere_date = NULL
       WHERE id = $1)
     INSERT INTO deliveries (application_id, packet_id, page_count, region_code, branch_name,
       fax_number, queued_at, failed_attempt_count, failure_reason, due_at, has_doctor_note)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT (application_id) DO UPDATE SET branch_name = $5, fax_number = $6, queued_at = $7,
       failed_attempt_count = $8, failure_reason = $9, due_at = $10`,
    [
      delivery.applicationId,
      delivery.packetId,
      delivery.pageCount,
      delivery.regionCode,
      delivery.insurerBranch,
      delivery.faxNumber,
      delivery.queuedAt,
      delivery.failedAttemptCount,
      delivery.failureReason,
      delivery.dueAt,
      delivery.hasDoctorNote,
      delivery.status,
      delivery.finishedAt,
      delivery.updatedAt,
    ],
  );
}

/** A null `filedDate` makes the application `failed` again. */
export async function saveFiledElsewhereDate(transaction, { applicationId, filedDate, updatedAt }) {
  await transaction.execute(
    'UPDATE applications SET status = $2, filed_elsewhere_date = $3, updated_at = $4 WHERE id = $1',
    [applicationId, filedDate ? 'sent' : 'failed', filedDate, updatedAt],
  );
}

/** Deletes the packet too, so that a delayed repeat of the send request cannot queue it again. */
export async function resetToDraft(transaction, { applicationId, updatedAt }) {
  await transaction.execute(
    `WITH delivery AS (DELETE FROM deliveries WHERE application_id = $1),
       packet AS (DELETE FROM packets WHERE application_id = $1)
     UPDATE applications SET status = 'draft', finished_at = NULL, updated_at = $2
     WHERE id = $1`,
    [applicationId, updatedAt],
  );
}

/** Returns null unless `packetId` was rendered from the application's current content. */
export function findCurrentPacket(database, { applicationId, packetId }) {
  return database.queryRow(
    `SELECT packet.id AS packet_id, packet.region_code, packet.page_count,
       EXISTS (SELECT FROM attachments WHERE application_id = $1 AND kind = 'doctorNote')
         AS has_doctor_note
     FROM packets packet
     JOIN applications application ON application.id = packet.application_id
     WHERE packet.application_id = $1 AND packet.id = $2
       AND packet.content_revision = application.content_revision`,
    [applicationId, packetId],
  );
}

/** Serializes the sends of `ownerId` until `transaction` ends. */
export async function lockFaxCount(transaction, ownerId) {
  await transaction.execute(`SELECT pg_advisory_xact_lock(hashtextextended($1, 0))`, [ownerId]);
}

/** A fax that returned to a draft was not delivered, and does not count. */
export async function countFaxesOfLastDay(database, { ownerId, now }) {
  const { count } = await database.queryRow(
    `SELECT count(*) FROM applications JOIN deliveries ON application_id = id
     WHERE owner_id = $1 AND queued_at > $2::timestamptz - interval '24 hours'`,
    [ownerId, now],
  );
  return count;
}

export async function getEncryptedPdf(database, packetId) {
  const { encryptedPdf } = await database.queryRow(
    'SELECT encrypted_pdf FROM packets WHERE id = $1',
    [packetId],
  );
  return encryptedPdf;
}

export async function listDueDeliveries(database, { now, regionCode = null }) {
  const { rows } = await database.query(
    `SELECT application_id, due_at FROM deliveries
     WHERE due_at <= $1 AND ($2::text IS NULL OR region_code = $2) ORDER BY due_at`,
    [now, regionCode],
  );
  return rows;
}

export async function listDeliveries(database, { status = null, after }) {
  const { rows } = await database.query(
    `${SELECT_DELIVERIES}
     WHERE application.status <> 'draft' AND ($1::text IS NULL OR application.status = $1)
       AND ($2::timestamptz IS NULL OR (application.updated_at, application.id) < ($2, $3))
     ORDER BY application.updated_at DESC, application.id DESC LIMIT $4`,
    [status, after.updatedAt, after.applicationId, PAGE_SIZE + 1],
  );
  return rows;
}
