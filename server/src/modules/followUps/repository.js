/** Returns the defaults if the family has recorded nothing for the sent `applicationId`. */
export function getFollowUpRow(database, applicationId) {
  return database.queryRow(
    `SELECT application.id AS application_id, application.decision,
       coalesce(is_receipt_confirmed, false) AS is_receipt_confirmed,
       coalesce(is_doctor_note_filed_elsewhere, false) AS is_doctor_note_filed_elsewhere,
       visit_date, decision_date, grade, grade_expiry, previous_grade, previous_grade_expiry
     FROM applications application
     LEFT JOIN follow_ups follow_up ON follow_up.application_id = application.id
     WHERE application.id = $1`,
    [applicationId],
  );
}

export async function saveFollowUpRow(transaction, followUp) {
  await transaction.execute(
    `WITH application AS (UPDATE applications SET decision = $10 WHERE id = $1)
     INSERT INTO follow_ups (application_id, is_receipt_confirmed, visit_date,
       is_doctor_note_filed_elsewhere, decision_date, grade, grade_expiry, previous_grade,
       previous_grade_expiry)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (application_id) DO UPDATE SET is_receipt_confirmed = $2, visit_date = $3,
       is_doctor_note_filed_elsewhere = $4, decision_date = $5, grade = $6, grade_expiry = $7,
       previous_grade = $8, previous_grade_expiry = $9`,
    [
      followUp.applicationId,
      followUp.isReceiptConfirmed,
      followUp.visitDate,
      followUp.isDoctorNoteFiledElsewhere,
      followUp.decisionDate,
      followUp.grade,
      followUp.gradeExpiry,
      followUp.previousGrade,
      followUp.previousGradeExpiry,
      followUp.decision,
    ],
  );
}

export function listDoctorNotes(database, parentId) {
  return database.queryRows(
    'SELECT id, status, finished_at FROM applications WHERE parent_id = $1 ORDER BY created_at',
    [parentId],
  );
}

export function insertDoctorNote(database, { parentId, encryptedFormData, createdAt }) {
  return database.queryRow(
    `INSERT INTO applications
       (id, parent_id, owner_id, card_id, type, change_type, encrypted_form_data, created_at, updated_at)
     SELECT gen_random_uuid(), id, owner_id, card_id, type, change_type, $2, $3, $3
     FROM applications WHERE id = $1
     RETURNING id, status, finished_at`,
    [parentId, encryptedFormData, createdAt],
  );
}

export async function hasDecisionOrFaxedNote(database, applicationId) {
  const rowCount = await database.execute(
    `SELECT FROM applications
     WHERE (id = $1 AND decision IS NOT NULL) OR (parent_id = $1 AND status <> 'draft')`,
    [applicationId],
  );
  return rowCount > 0;
}

/** Also deletes the application's draft doctor's note. */
export async function deleteFollowUp(transaction, applicationId) {
  await transaction.execute(
    `WITH note AS (DELETE FROM applications WHERE parent_id = $1 AND status = 'draft')
     DELETE FROM follow_ups WHERE application_id = $1`,
    [applicationId],
  );
}

const SELECT_UNDECIDED_APPLICATIONS = `
  SELECT application.id, application.owner_id FROM applications application
  JOIN family_cards card ON card.id = application.card_id AND card.deleted_at IS NULL
  WHERE application.status = 'sent' AND application.decision IS NULL
    AND application.parent_id IS NULL`;

export async function listUndecidedByVisitDate(database, visitDate) {
  const { rows } = await database.query(
    `${SELECT_UNDECIDED_APPLICATIONS}
     AND application.id IN (SELECT application_id FROM follow_ups WHERE visit_date = $1)`,
    [visitDate],
  );
  return rows;
}

export async function listUndecidedBySentDate(database, sentDate) {
  const { rows } = await database.query(
    `${SELECT_UNDECIDED_APPLICATIONS}
     AND (filed_elsewhere_date = $1
       OR (filed_elsewhere_date IS NULL
         AND finished_at >= $2 AND finished_at < $2 + interval '24 hours'))`,
    [sentDate, `${sentDate}T00:00+09:00`],
  );
  return rows;
}
