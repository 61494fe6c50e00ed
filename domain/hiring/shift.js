const MINUTES_PER_DAY = 24 * 60;
const TIME_PATTERN = /^(오전|오후)?(\d{1,2})[:.시]?(?:([0-5]\d)분?)?$/;

/** Parses `9`, `0900`, `9:30`, `14시 30분` or `오후 2시` as `HH:mm`. Returns null if invalid. */
export function parseShiftTime(text) {
  const match = TIME_PATTERN.exec(text.normalize('NFKC').replace(/\s/g, ''));
  if (!match) return null;

  const [, period, hourText, minuteText = '00'] = match;
  const typedHour = Number(hourText);
  if (typedHour > (period === '오전' ? 12 : 24)) return null;
  const hour = period ? (typedHour % 12) + (period === '오후' ? 12 : 0) : typedHour % 24;
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}

export function getShiftTimeError(text) {
  if (!text.trim()) return 'required';
  return parseShiftTime(text) ? null : 'invalid_shift_time';
}

/** `startTime` and `endTime` are `HH:mm`. Equal times mean a shift of 24 hours. */
export function isOvernightShift({ startTime, endTime }) {
  return endTime <= startTime;
}

function convertToMinutes(time) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Returns the weekly hours of a typed schedule, rounded up, or null if it is incomplete. */
export function calculateScheduledHours(schedule) {
  const startTime = parseShiftTime(schedule.startTime);
  const endTime = parseShiftTime(schedule.endTime);
  const dayCount = new Set(schedule.weekdays).size;
  if (!startTime || !endTime || dayCount === 0) return null;

  const overnightMinutes = isOvernightShift({ startTime, endTime }) ? MINUTES_PER_DAY : 0;
  const shiftMinutes = convertToMinutes(endTime) + overnightMinutes - convertToMinutes(startTime);
  return Math.ceil((shiftMinutes * dayCount) / 60);
}
