import { enqueueJob } from '../../jobs/queue.js';
import { listDeviceSessionIds } from './repository.js';

// With the queue's exponential backoff, the last attempt is about 3.5 hours after the first.
const MAX_ATTEMPT_COUNT = 10;

/** Enqueues one job per device, so that a retry for one does not repeat the push on another. */
export async function enqueuePushes(transaction, { userId, notificationId }) {
  for (const sessionId of await listDeviceSessionIds(transaction, userId)) {
    const payload = { notificationId, sessionId };
    await enqueueJob(transaction, 'sendPush', payload, { maxAttempts: MAX_ATTEMPT_COUNT });
  }
}
