/**
 * Locks one application or follow-up whose retention has ended, or returns null. A locked row is
 * being changed, so it is left for the next run.
 */
export function lockExpiredApplication(transaction, { draftCutoff, finishedCutoff }) {
  return transaction.queryRow(
    `SELECT id, encrypted_form_data FROM applications
     WHERE erased_at IS NULL AND (
       (status = 'draft' AND updated_at < $1) OR (status IN ('sent', 'failed') AND finished_at < $2))
     LIMIT 1 FOR UPDATE SKIP LOCKED`,
    [draftCutoff, finishedCutoff],
  );
}

export async function markErased(transaction, { applicationId, encryptedFormData, erasedAt }) {
  await transaction.execute(
    `UPDATE applications SET encrypted_form_data = $2, encrypted_signatures = NULL, erased_at = $3,
       content_revision = content_revision + 1
     WHERE id = $1`,
    [applicationId, encryptedFormData, erasedAt],
  );
}
