import { PAGE_SIZE } from '../../database/pagination.js';

export function findWorkerResume(database, workerId) {
  return database.queryRow('SELECT * FROM resumes WHERE worker_id = $1', [workerId]);
}

export function findVisibleResume(database, resumeId) {
  return database.queryRow('SELECT * FROM resumes WHERE id = $1 AND visible', [resumeId]);
}

/** Returns the résumé of `workerId`, or null. Blocks other changes to it meanwhile. */
export function lockResume(transaction, workerId) {
  return transaction.queryRow('SELECT * FROM resumes WHERE worker_id = $1 FOR UPDATE', [workerId]);
}

export function listResumesWithPhone(database, workerIds) {
  return database.queryRows(
    `SELECT resumes.*, users.phone FROM resumes JOIN users ON users.id = worker_id
     WHERE worker_id = ANY ($1)`,
    [workerIds],
  );
}

/** An undefined `area` or `serviceType` does not filter. */
export async function searchVisibleResumes(database, { area, serviceType, minYears, after }) {
  const { rows } = await database.query(
    `SELECT * FROM resumes WHERE id IN (
       SELECT id FROM resumes
       WHERE visible AND years >= $3
         AND ($1::text IS NULL OR areas @> ARRAY[$1])
         AND ($2::text IS NULL OR service_types @> ARRAY[$2])
         AND ($4::timestamptz IS NULL OR (created_at, id) < ($4, $5))
       ORDER BY created_at DESC, id DESC LIMIT $6)
     ORDER BY created_at DESC, id DESC`,
    [area, serviceType, minYears, after.createdAt, after.id, PAGE_SIZE + 1],
  );
  return rows;
}

export function upsertResume(database, resume) {
  const { workerId, name, licenceNo, years, areas, serviceTypes, visible, createdAt } = resume;
  return database.queryRow(
    `INSERT INTO resumes
       (worker_id, name, licence_no, years, areas, service_types, visible, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (worker_id) DO UPDATE SET
       name = $2, licence_no = $3, years = $4, areas = $5, service_types = $6, visible = $7
     RETURNING *`,
    [workerId, name, licenceNo, years, areas, serviceTypes, visible, createdAt],
  );
}
