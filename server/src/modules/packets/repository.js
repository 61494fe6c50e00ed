const PACKET_COLUMNS = 'id, page_count, region_code, created_at';

/** Returns null if the application has no packet of its current `contentRevision`. */
export function findCurrentPacket(database, { id: applicationId, contentRevision }) {
  return database.queryRow(
    `SELECT ${PACKET_COLUMNS}, encrypted_pdf FROM packets
     WHERE application_id = $1 AND content_revision = $2`,
    [applicationId, contentRevision],
  );
}

export async function deletePacket(transaction, applicationId) {
  await transaction.execute('DELETE FROM packets WHERE application_id = $1', [applicationId]);
}

/** The new packet has a new id, so that an id always names the bytes that the user reviewed. */
export async function replacePacket(transaction, packet) {
  const { applicationId, contentRevision, regionCode, pageCount, encryptedPdf, createdAt } = packet;
  await deletePacket(transaction, applicationId);
  return transaction.queryRow(
    `INSERT INTO packets
       (application_id, content_revision, region_code, page_count, encrypted_pdf, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING ${PACKET_COLUMNS}`,
    [applicationId, contentRevision, regionCode, pageCount, encryptedPdf, createdAt],
  );
}
