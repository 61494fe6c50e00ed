import { notifyUser } from './service.js';

/** Hourly from 10:00 to 20:00 in Seoul, so that a missed run is made up on the same day. */
export const REMINDER_SCHEDULE = '0 1-11 * * *';

/** Each reminder has a `deduplicationKey`, so a repeated run sends nothing twice. */
export async function sendReminders({ database, clock }, reminders) {
  for (const reminder of reminders) {
    await database.runTransaction((transaction) =>
      notifyUser(transaction, { ...reminder, createdAt: clock.now() }),
    );
  }
}
