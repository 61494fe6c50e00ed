import { PAGE_SIZE } from '../../database/pagination.js';
import { getAreaName } from './areas.js';

const SELECT_JOB_POSTS = `
  SELECT post.*,
    (SELECT json_build_object('name', name, 'address', address, 'phone', phone)
     FROM centers WHERE centers.id = post.center_id) AS center
  FROM job_posts AS post`;

/** The properties that a center edits, in the order of EDITABLE_COLUMNS. */
export const EDITABLE_FIELDS = [
  'title',
  'serviceType',
  'area',
  'pay',
  'payUnit',
  'hoursPerWeek',
  'weekdays',
  'startTime',
  'endTime',
  'description',
];
const EDITABLE_COLUMNS = `title, service_type, area, pay, pay_unit, hours_per_week, weekdays,
  start_time, end_time, description`;
const EDITABLE_PLACEHOLDERS = '$4, $5, $6, $7, $8, $9, $10, $11, $12, $13';

async function selectJobPosts(database, clauses, values) {
  const { rows } = await database.query(`${SELECT_JOB_POSTS} ${clauses}`, values);
  return rows.map((post) => ({ ...post, areaName: getAreaName(post.area) }));
}

export function listJobPostsByIds(database, jobPostIds) {
  return selectJobPosts(database, 'WHERE id = ANY ($1)', [jobPostIds]);
}

/** An undefined `areas` or `serviceTypes` does not filter. */
export function searchOpenJobPosts(database, { areas, serviceTypes, after }) {
  return selectJobPosts(
    database,
    `WHERE id IN (
       SELECT id FROM job_posts
       WHERE status = 'open'
         AND ($1::text[] IS NULL OR area = ANY ($1))
         AND ($2::text[] IS NULL OR service_type = ANY ($2))
         AND ($3::timestamptz IS NULL OR (created_at, id) < ($3, $4))
       ORDER BY created_at DESC, id DESC LIMIT $5)
     ORDER BY created_at DESC, id DESC`,
    [areas, serviceTypes, after.createdAt, after.id, PAGE_SIZE + 1],
  );
}

export function listCenterJobPosts(database, { centerId, status, after }) {
  return selectJobPosts(
    database,
    `WHERE center_id = $1 AND status = $2
       AND ($3::timestamptz IS NULL OR (created_at, id) < ($3, $4))
     ORDER BY created_at DESC, id DESC LIMIT $5`,
    [centerId, status, after.createdAt, after.id, PAGE_SIZE + 1],
  );
}

/** Returns null unless `jobPostId` is a post of `centerId`. Blocks other changes to it meanwhile. */
export function lockJobPost(transaction, { jobPostId, centerId }) {
  return transaction.queryRow(
    'SELECT * FROM job_posts WHERE id = $1 AND center_id = $2 FOR NO KEY UPDATE',
    [jobPostId, centerId],
  );
}

/** Changes nothing if `post.id` is closed or belongs to another center. */
export async function upsertJobPost(database, post) {
  await database.execute(
    `INSERT INTO job_posts (id, center_id, created_at, ${EDITABLE_COLUMNS})
     VALUES ($1, $2, $3, ${EDITABLE_PLACEHOLDERS})
     ON CONFLICT (id) DO UPDATE SET (${EDITABLE_COLUMNS}) = (${EDITABLE_PLACEHOLDERS})
     WHERE job_posts.center_id = $2 AND job_posts.status = 'open'`,
    [post.id, post.centerId, post.createdAt, ...EDITABLE_FIELDS.map((field) => post[field])],
  );
}

/** Closes every open post of `centerId`, or only `jobPostId`. Returns the ids of those it closed. */
export async function closeOpenJobPosts(database, { centerId, jobPostId }) {
  const rows = await database.queryRows(
    `UPDATE job_posts SET status = 'closed'
     WHERE center_id = $1 AND ($2::uuid IS NULL OR id = $2) AND status = 'open' RETURNING id`,
    [centerId, jobPostId],
  );
  return rows.map(({ id }) => id);
}
