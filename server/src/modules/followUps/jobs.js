import { addDays, DECISION_PERIOD_DAYS, getSeoulDate } from '@naranhi/domain';
import { REMINDER_SCHEDULE, sendReminders } from '../notifications/reminders.js';
import { listUndecidedBySentDate, listUndecidedByVisitDate } from './repository.js';

function buildReminders(applications, type, date) {
  return applications.map(({ id, ownerId }) => ({
    userId: ownerId,
    type,
    targetId: id,
    deduplicationKey: `${type}:${id}:${date}`,
  }));
}

async function sendVisitReminders(dependencies) {
  const tomorrow = addDays(getSeoulDate(dependencies.clock.now()), 1);
  const applications = await listUndecidedByVisitDate(dependencies.database, tomorrow);
  await sendReminders(dependencies, buildReminders(applications, 'visitReminder', tomorrow));
}

async function sendDecisionReminders(dependencies) {
  const sentDate = addDays(getSeoulDate(dependencies.clock.now()), -DECISION_PERIOD_DAYS);
  const applications = await listUndecidedBySentDate(dependencies.database, sentDate);
  await sendReminders(dependencies, buildReminders(applications, 'decisionReminder', sentDate));
}

export const tasks = { sendVisitReminders, sendDecisionReminders };
export const schedules = {
  sendVisitReminders: REMINDER_SCHEDULE,
  sendDecisionReminders: REMINDER_SCHEDULE,
};
