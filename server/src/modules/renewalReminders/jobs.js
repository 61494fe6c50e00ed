import { addDays, getSeoulDate } from '@naranhi/domain';
import { REMINDER_SCHEDULE, sendReminders } from '../notifications/reminders.js';
import { listCardsToRemind } from './repository.js';

// Days before expiry. A reminder stays due through `lastDay`, so a card that is added between two
// reminder days gets one reminder at once.
const REMINDER_PERIODS = [
  { reminderDay: 90, lastDay: 61, type: 'renewalOpened' },
  { reminderDay: 60, lastDay: 46, type: 'renewalReminder' },
  { reminderDay: 45, lastDay: 34, type: 'renewalReminder' },
  { reminderDay: 33, lastDay: 30, type: 'renewalClosing' },
];

async function sendRenewalReminders(dependencies) {
  const today = getSeoulDate(dependencies.clock.now());

  for (const { reminderDay, lastDay, type } of REMINDER_PERIODS) {
    const cards = await listCardsToRemind(dependencies.database, {
      reminderDay,
      firstExpiry: addDays(today, lastDay),
      lastExpiry: addDays(today, reminderDay),
    });
    const reminders = cards.map(({ id, ownerId, deduplicationKey }) => ({
      userId: ownerId,
      type,
      targetId: id,
      deduplicationKey,
    }));
    await sendReminders(dependencies, reminders);
  }
}

export const tasks = { sendRenewalReminders };
export const schedules = { sendRenewalReminders: REMINDER_SCHEDULE };
