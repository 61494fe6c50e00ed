import { insertNotification } from './repository.js';

/**
 * Adds `{ userId, type, targetId, params?, deduplicationKey?, createdAt }` to the user's inbox.
 * Call it in the transaction that changes the record. `params` holds no personal or health data.
 */
export async function notifyUser(transaction, notification) {
  await insertNotification(transaction, notification);
}
