/** A session has one token, and a token belongs to the session that registered it last. */
export async function upsertDevice(database, { sessionId, platform, token }) {
  await database.execute(
    `WITH replaced AS (DELETE FROM push_devices WHERE session_id = $1 AND token <> $3)
     INSERT INTO push_devices (session_id, platform, token)
     SELECT id, $2, $3 FROM sessions WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (token) DO UPDATE SET session_id = $1, platform = $2`,
    [sessionId, platform, token],
  );
}

export async function deleteDevice(database, token) {
  await database.execute('DELETE FROM push_devices WHERE token = $1', [token]);
}

export async function listDeviceSessionIds(database, userId) {
  const rows = await database.queryRows(
    `SELECT session_id FROM push_devices JOIN sessions ON sessions.id = session_id
     WHERE user_id = $1`,
    [userId],
  );
  return rows.map(({ sessionId }) => sessionId);
}

/** Returns null if the notification was read, the session ended, or `notifyOn` is false. */
export function findPendingPush(database, { notificationId, sessionId, now }) {
  return database.queryRow(
    `SELECT platform, token, language, type, target_id
     FROM notifications
     JOIN users ON users.id = notifications.user_id
     JOIN sessions ON sessions.user_id = users.id
     JOIN push_devices ON push_devices.session_id = sessions.id
     WHERE notifications.id = $1 AND read_at IS NULL AND notify_on
       AND sessions.id = $2 AND expires_at > $3`,
    [notificationId, sessionId, now],
  );
}
