import { PAGE_SIZE } from '../../database/pagination.js';

// A `viewer` is `{ centerId }` or `{ workerId }`, and reaches only its own offers.

export function findOffer(database, { offerId, viewer }) {
  return database.queryRow(
    'SELECT * FROM offers WHERE id = $1 AND (center_id = $2 OR worker_id = $3)',
    [offerId, viewer.centerId, viewer.workerId],
  );
}

export async function hasOffer(database, offerId) {
  const rowCount = await database.execute('SELECT FROM offers WHERE id = $1', [offerId]);
  return rowCount === 1;
}

export async function listOffers(database, { viewer, jobPostId, workerId, after }) {
  const { rows } = await database.query(
    `SELECT * FROM offers
     WHERE (center_id = $1 OR worker_id = $2)
       AND ($3::uuid IS NULL OR job_post_id = $3) AND ($4::uuid IS NULL OR worker_id = $4)
       AND ($5::timestamptz IS NULL OR (created_at, id) < ($5, $6))
     ORDER BY created_at DESC, id DESC LIMIT $7`,
    [
      viewer.centerId,
      viewer.workerId,
      jobPostId,
      workerId,
      after.createdAt,
      after.id,
      PAGE_SIZE + 1,
    ],
  );
  return rows;
}

export function listSentAndAcceptedOffers(database, jobPostId) {
  return database.queryRows(
    `SELECT * FROM offers
     WHERE job_post_id = $1 AND status IN ('sent', 'accepted') AND worker_id IS NOT NULL FOR SHARE`,
    [jobPostId],
  );
}

/** Returns a Map from each of `jobPostIds` to `{ sent, accepted }`. */
export async function countOffersByJobPost(database, jobPostIds) {
  const rows = await database.queryRows(
    `SELECT post_id, count(*) FILTER (WHERE status = 'sent') AS sent,
       count(*) FILTER (WHERE status = 'accepted') AS accepted
     FROM unnest($1::uuid[]) AS post_id LEFT JOIN offers ON job_post_id = post_id
     GROUP BY post_id`,
    [jobPostIds],
  );
  return new Map(rows.map(({ postId, ...counts }) => [postId, counts]));
}

/** Returns null if `offerId` is in use, or the worker has an open offer for the post. */
export function insertOffer(database, { offerId, jobPostId, centerId, workerId, createdAt }) {
  return database.queryRow(
    `INSERT INTO offers (id, job_post_id, center_id, worker_id, created_at)
     VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING RETURNING *`,
    [offerId, jobPostId, centerId, workerId, createdAt],
  );
}

/** Returns the updated offer, or null if `offerId` is not an unanswered offer of `viewer`. */
export function updateSentOffer(database, { offerId, viewer, status }) {
  return database.queryRow(
    `UPDATE offers SET status = $4
     WHERE id = $1 AND (center_id = $2 OR worker_id = $3) AND status = 'sent' RETURNING *`,
    [offerId, viewer.centerId, viewer.workerId, status],
  );
}

export function withdrawSentOffers(database, jobPostIds) {
  return database.queryRows(
    `UPDATE offers SET status = 'withdrawn'
     WHERE job_post_id = ANY ($1) AND status = 'sent' RETURNING *`,
    [jobPostIds],
  );
}

export function declineSentOffers(database, workerId) {
  return database.queryRows(
    `UPDATE offers SET status = 'declined' WHERE worker_id = $1 AND status = 'sent' RETURNING *`,
    [workerId],
  );
}
