import { PAGE_SIZE } from '../../database/pagination.js';

// The events that user $1, with role $2, sees at time $3.
const VISIBLE_EVENTS = `
  SELECT events.*, max_entries - entry_count AS remaining_entries,
    CASE WHEN starts_at > $3 THEN 'upcoming' WHEN ends_at > $3 THEN 'open' ELSE 'ended' END AS phase,
    EXISTS (SELECT FROM event_entries WHERE user_id = $1 AND event_id = events.id) AS has_joined
  FROM events WHERE published_at IS NOT NULL OR $2 = 'operator'`;

export async function listEvents(database, { user, now, phase, after }) {
  const { rows } = await database.query(
    `SELECT id, title, starts_at, ends_at, max_entries, remaining_entries, phase, has_joined,
       created_at, published_at
     FROM (${VISIBLE_EVENTS}) AS visible_events
     WHERE ($4::text IS NULL OR phase = $4)
       AND ($5::timestamptz IS NULL OR (created_at, id) < ($5, $6))
     ORDER BY created_at DESC, id DESC LIMIT $7`,
    [user.id, user.role, now, phase, after.createdAt, after.id, PAGE_SIZE + 1],
  );
  return rows;
}

export function findEvent(database, { user, now, eventId }) {
  return database.queryRow(`SELECT * FROM (${VISIBLE_EVENTS}) AS visible_events WHERE id = $4`, [
    user.id,
    user.role,
    now,
    eventId,
  ]);
}

/** Returns false if `maxEntries` is below the number of existing entries. */
export async function upsertEvent(
  database,
  { eventId, title, body, startsAt, endsAt, maxEntries, isPublished, now },
) {
  const rowCount = await database.execute(
    `INSERT INTO events (id, title, body, starts_at, ends_at, max_entries, created_at, published_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, CASE WHEN $8 THEN $7::timestamptz END)
     ON CONFLICT (id) DO UPDATE SET title = $2, body = $3, starts_at = $4, ends_at = $5,
       max_entries = $6, published_at = CASE WHEN $8 THEN coalesce(events.published_at, $7) END
     WHERE events.entry_count <= $6`,
    [eventId, title, body, startsAt, endsAt, maxEntries, now, isPublished],
  );
  return rowCount === 1;
}

/** Returns false if the user already has an entry. */
export async function insertEntry(database, { eventId, userId, createdAt }) {
  const rowCount = await database.execute(
    `INSERT INTO event_entries (event_id, user_id, created_at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [eventId, userId, createdAt],
  );
  return rowCount === 1;
}

/** Returns false if the event is full. */
export async function incrementEntryCount(database, eventId) {
  const rowCount = await database.execute(
    'UPDATE events SET entry_count = entry_count + 1 WHERE id = $1 AND entry_count < max_entries',
    [eventId],
  );
  return rowCount === 1;
}

export async function listEntries(database, { eventId, after }) {
  const { rows } = await database.query(
    `SELECT entry.id, users.phone, entry.created_at
     FROM event_entries AS entry JOIN users ON users.id = entry.user_id
     WHERE event_id = $1 AND ($2::timestamptz IS NULL OR (entry.created_at, entry.id) < ($2, $3))
     ORDER BY entry.created_at DESC, entry.id DESC LIMIT $4`,
    [eventId, after.createdAt, after.id, PAGE_SIZE + 1],
  );
  return rows;
}

export async function deleteUserEntries(database, userId) {
  await database.execute(
    `WITH deleted AS (DELETE FROM event_entries WHERE user_id = $1 RETURNING event_id)
     UPDATE events SET entry_count = entry_count - 1 WHERE id IN (SELECT event_id FROM deleted)`,
    [userId],
  );
}
