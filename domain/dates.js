// A calendar date is a `YYYY-MM-DD` string in Asia/Seoul. Arithmetic runs in UTC, so the time zone
// of the device or the server never shifts a date.

const DAY_MS = 86_400_000;
const SEOUL_OFFSET_MS = 9 * 3_600_000;
const COMPACT_DATE_PATTERN = /^([12]\d{3})(\d{2})(\d{2})$/;
const SEPARATED_DATE_PATTERN = /^([12]\d{3})[\s./년-]+(\d{1,2})[\s./월-]+(\d{1,2})\s*[.일]?$/;

function formatUtcDate(epochMs) {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** Parses `19440312`, `1944.3.12`, `1944-03-12` or `1944년 3월 12일`. Returns null if invalid. */
export function parseDate(text) {
  const foldedText = text.normalize('NFKC').trim();
  const match = COMPACT_DATE_PATTERN.exec(foldedText) ?? SEPARATED_DATE_PATTERN.exec(foldedText);
  if (!match) return null;

  const [, year, month, day] = match;
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const isExistingDate = formatUtcDate(Date.UTC(year, month - 1, day)) === date;
  return isExistingDate ? date : null;
}

/** Returns `required`, `invalid_date` or null. */
export function getDateError(text, { isRequired = true } = {}) {
  if (!text?.trim()) return isRequired ? 'required' : null;
  return parseDate(text) ? null : 'invalid_date';
}

/** Returns the calendar date in Seoul at `instant` (a Date, an ISO string or epoch milliseconds). */
export function getSeoulDate(instant) {
  return getSeoulDateTime(instant).slice(0, 10);
}

export function addDays(date, dayCount) {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns a negative count if `endDate` precedes `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns the age in completed years (만 나이) on `today`. */
export function calculateAge(birthDate, today) {
  const yearDifference = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hasHadBirthday = today.slice(5) >= birthDate.slice(5);
  return hasHadBirthday ? yearDifference : yearDifference - 1;
}

/** Returns the Seoul wall-clock time at `instant`, as `YYYY-MM-DDTHH:mm`. */
export function getSeoulDateTime(instant) {
  return new Date(new Date(instant).getTime() + SEOUL_OFFSET_MS).toISOString().slice(0, 16);
}

/** Returns a copy of `records` in descending order of their `createdAt` timestamp. */
export function sortNewestFirst(records) {
  return [...records].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}
