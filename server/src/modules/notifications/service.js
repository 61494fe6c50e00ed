import { listOperatorIds } from '../account/repository.js';
import { enqueuePushes } from '../push/service.js';
import { insertNotification } from './repository.js';

/**
 * Adds `{ userId, type, targetId, params?, deduplicationKey?, createdAt }` to the user's inbox, and
 * enqueues its push. Call it in the transaction that changes the record. `params` holds no personal
 * or health data.
 */
export async function notifyUser(transaction, notification) {
  const insertedRow = await insertNotification(transaction, notification);
  if (!insertedRow) return;
  await enqueuePushes(transaction, { userId: notification.userId, notificationId: insertedRow.id });
}

export async function notifyOperators(transaction, notification) {
  for (const userId of await listOperatorIds(transaction)) {
    await notifyUser(transaction, { ...notification, userId });
  }
}
