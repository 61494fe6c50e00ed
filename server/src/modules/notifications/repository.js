import { PAGE_SIZE } from '../../database/pagination.js';

/** Returns null if the user already has a notification with this `deduplicationKey`. */
export function insertNotification(
  database,
  { userId, type, targetId, params = {}, deduplicationKey = null, createdAt },
) {
  return database.queryRow(
    `INSERT INTO notifications (user_id, type, target_id, params, deduplication_key, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT DO NOTHING RETURNING id`,
    [userId, type, targetId, params, deduplicationKey, createdAt],
  );
}

export function listNotifications(database, { userId, after }) {
  return database.queryRows(
    `SELECT id, type, target_id, params, created_at, read_at,
       (SELECT count(*) FROM notifications WHERE user_id = $1 AND read_at IS NULL) AS unread_count
     FROM notifications
     WHERE user_id = $1 AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3))
     ORDER BY created_at DESC, id DESC LIMIT ${PAGE_SIZE + 1}`,
    [userId, after.createdAt, after.id],
  );
}

/** Returns false if `notificationId` is not a notification of `userId`. */
export async function markNotificationRead(database, { userId, notificationId, readAt }) {
  const rowCount = await database.execute(
    'UPDATE notifications SET read_at = coalesce(read_at, $3) WHERE user_id = $1 AND id = $2',
    [userId, notificationId, readAt],
  );
  return rowCount === 1;
}

export async function markAllNotificationsRead(database, { userId, readAt }) {
  await database.execute(
    'UPDATE notifications SET read_at = $2 WHERE user_id = $1 AND read_at IS NULL',
    [userId, readAt],
  );
}

export async function deleteNotification(database, { userId, deduplicationKey }) {
  await database.execute(
    'DELETE FROM notifications WHERE user_id = $1 AND deduplication_key = $2',
    [userId, deduplicationKey],
  );
}
