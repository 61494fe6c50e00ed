import { getDateError, parseDate } from '../dates.js';
import { collectFieldErrors } from '../fieldErrors.js';
import { validateTitleAndBody } from './articles.js';

export const MAX_EVENT_ENTRIES = 1_000_000;

export function validateEvent(event) {
  const { startsAt, endsAt, maxEntries } = event;
  const isValidLimit =
    Number.isInteger(maxEntries) && maxEntries >= 1 && maxEntries <= MAX_EVENT_ENTRIES;
  return collectFieldErrors({
    ...validateTitleAndBody(event),
    endsAt: Date.parse(endsAt) <= Date.parse(startsAt) ? 'event_ends_before_start' : null,
    maxEntries: isValidLimit ? null : 'invalid_entry_limit',
  });
}

/** Converts typed values to an event that runs from the start of one Seoul day to the end of another. */
export function parseEventForm(values) {
  const toInstant = (text, time) => new Date(`${parseDate(text)}T${time}+09:00`).toJSON();
  return {
    ...values,
    startsAt: toInstant(values.startsAt, '00:00:00.000'),
    endsAt: toInstant(values.endsAt, '23:59:59.999'),
    maxEntries: Number(values.maxEntries.normalize('NFKC').replace(/[\s,명]/g, '')),
  };
}

export function validateEventForm(values) {
  return {
    ...validateEvent(parseEventForm(values)),
    ...collectFieldErrors({
      startsAt: getDateError(values.startsAt),
      endsAt: getDateError(values.endsAt),
    }),
  };
}

/** Returns `joined`, `ended`, `upcoming`, `full` or `open`. */
export function getEventEntryStatus({ hasJoined, phase, remainingEntries }) {
  if (hasJoined) return 'joined';
  return phase === 'open' && remainingEntries === 0 ? 'full' : phase;
}

export const EVENT_PHASES = ['open', 'upcoming', 'ended'];
