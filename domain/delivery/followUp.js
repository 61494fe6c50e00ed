import { GRADES } from '../constants.js';
import { addDays, getDateError, parseDate } from '../dates.js';
import { collectFieldErrors, getSelectionError } from '../fieldErrors.js';

export const INSURER_DECISIONS = ['granted', 'refused'];
export const GRANTABLE_GRADES = GRADES.filter((grade) => grade !== 'none');

// 노인장기요양보험법 article 16: a decision within 30 days, extendable by 30. Article 55: an appeal
// within 90 days of learning the result.
export const DECISION_PERIOD_DAYS = 30;
const DECISION_EXTENSION_DAYS = 30;
const APPEAL_PERIOD_DAYS = 90;

// Catches a mistyped year, which would otherwise lose the reminder.
const MAX_DAYS_UNTIL_VISIT = 180;

export function getDecisionDates(sentDate) {
  const expectedDate = addDays(sentDate, DECISION_PERIOD_DAYS);
  return { expectedDate, extendedDate: addDays(expectedDate, DECISION_EXTENSION_DAYS) };
}

export function getAppealDeadline(decisionDate) {
  return addDays(decisionDate, APPEAL_PERIOD_DAYS);
}

function getDateRangeError(text, range) {
  const { earliestDate, earlyErrorCode = 'date_before_application' } = range;
  const { latestDate, lateErrorCode = 'date_in_future' } = range;
  const formatError = getDateError(text);
  if (formatError) return formatError;

  const date = parseDate(text);
  if (date < earliestDate) return earlyErrorCode;
  return date > latestDate ? lateErrorCode : null;
}

/** `filedDate` is the day on which a failed fax was filed another way. `createdDate` is optional. */
export function validateFiledDate({ filedDate }, { createdDate, today }) {
  return collectFieldErrors({
    filedDate: getDateRangeError(filedDate, {
      earliestDate: createdDate,
      earlyErrorCode: 'date_before_draft',
      latestDate: today,
    }),
  });
}

export function validateVisit({ visitDate }, { sentDate }) {
  return collectFieldErrors({
    visitDate: getDateRangeError(visitDate, {
      earliestDate: sentDate,
      latestDate: addDays(sentDate, MAX_DAYS_UNTIL_VISIT),
      lateErrorCode: 'visit_date_too_late',
    }),
  });
}

function getGradeExpiryError(text, sentDate) {
  if (!text?.trim()) return null;
  return getDateError(text) ?? (parseDate(text) < sentDate ? 'date_before_application' : null);
}

/** `decisionDate` is the day on which the family learned the result. */
export function validateDecision(values, { sentDate, today }) {
  const isGranted = values.decision === 'granted';
  return collectFieldErrors({
    decision: getSelectionError(values.decision, INSURER_DECISIONS),
    grade: isGranted && getSelectionError(values.grade, GRANTABLE_GRADES),
    gradeExpiry: isGranted && getGradeExpiryError(values.gradeExpiry, sentDate),
    decisionDate: getDateRangeError(values.decisionDate, {
      earliestDate: sentDate,
      latestDate: today,
    }),
  });
}

function isDoctorNoteFiled(delivery, { isDoctorNoteFiledElsewhere, doctorNotes = [] }) {
  const isInSentPacket = delivery.status === 'sent' && delivery.hasDoctorNote;
  const isFaxed = doctorNotes.some(({ status }) => status === 'sent');
  return isInSentPacket || isDoctorNoteFiledElsewhere || isFaxed;
}

/**
 * Returns the timeline as `{ name, state }`, where `state` is `done`, `current` or `upcoming`.
 * `followUp` is empty until the application is sent. A benefit change has no doctor's note.
 */
export function listTimelineSteps({ delivery, followUp = {}, today }) {
  const { isReceiptConfirmed, visitDate, decision } = followUp;
  const isDoneByName = {
    [delivery.filedElsewhereDate ? 'filing' : 'fax']: delivery.status === 'sent',
    // The insurer schedules a visit only for a registered application.
    receipt: isReceiptConfirmed || Boolean(visitDate),
    visit: Boolean(visitDate) && visitDate < today,
    ...(delivery.changeType !== 'benefit' && { doctorNote: isDoctorNoteFiled(delivery, followUp) }),
    decision: false,
  };
  const names = Object.keys(isDoneByName);
  const currentName = names.find((name) => !isDoneByName[name]);

  return names.map((name) => {
    if (decision || isDoneByName[name]) return { name, state: 'done' };
    return { name, state: name === currentName ? 'current' : 'upcoming' };
  });
}
