import { countDaysBetween, getSeoulDate } from '../dates.js';
import { getFormTitle } from './applicationTypes.js';

// The insurer decides within 60 days. Without this limit, a result that the family never recorded
// would hide the next renewal.
const MAX_UNDECIDED_DAYS = 180;

/** Returns the day on which the sent `application` reached the insurer, by fax or another way. */
export function getSentDate({ filedElsewhereDate, finishedAt }) {
  return filedElsewhereDate ?? getSeoulDate(finishedAt);
}

/** True until the result is recorded, or `MAX_UNDECIDED_DAYS` have passed since the delivery. */
export function isApplicationOpen(application, today) {
  if (application.decision) return false;
  if (application.status !== 'sent') return true;
  return countDaysBetween(getSentDate(application), today) <= MAX_UNDECIDED_DAYS;
}

/** Returns another open application with the card and form title of `application`, or null. */
export function findDuplicateApplication(applications, application, today) {
  const isDuplicate = (other) =>
    other.id !== application.id &&
    other.cardId === application.cardId &&
    getFormTitle(other) === getFormTitle(application) &&
    isApplicationOpen(other, today);
  return applications.find(isDuplicate) ?? null;
}
