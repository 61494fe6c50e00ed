import { getDecisionDates } from '@naranhi/domain';
import { formatDateTime, formatMonthDay } from '@/locales/format';

// Each function returns a key under `followUp.<step>.states`, with its interpolation values.

function getFaxMessage({ delivery, followUp }) {
  const { pageCount, insurerBranch, finishedAt } = delivery;
  if (!followUp.decision) return { key: 'pages', pageCount };
  return { key: 'record', branchName: insurerBranch, time: formatDateTime(finishedAt) };
}

function getFilingMessage({ delivery }) {
  return { key: 'done', date: formatMonthDay(delivery.filedElsewhereDate) };
}

function getReceiptMessage({ isDone }) {
  return { key: isDone ? 'done' : 'todo' };
}

function getVisitMessage({ isDone, delivery, followUp: { visitDate }, today }) {
  if (!visitDate) return { key: isDone || delivery.isCardDeleted ? 'done' : 'todo' };
  if (isDone) return { key: 'visited', date: formatMonthDay(visitDate) };
  return { key: visitDate === today ? 'today' : 'scheduled', date: formatMonthDay(visitDate) };
}

function getDoctorNoteMessage({ isDone, delivery, followUp }) {
  const faxedNote = followUp.doctorNotes?.filter(({ status }) => status !== 'draft').pop();
  if (followUp.isDoctorNoteFiledElsewhere) return { key: 'filedElsewhere' };
  if (faxedNote && (faxedNote.status === 'sent' || !followUp.decision)) {
    return { key: faxedNote.status };
  }
  if (delivery.hasDoctorNote) return { key: 'attached' };
  return { key: isDone ? 'done' : 'todo' };
}

function getDecisionMessage({ followUp: { sentDate, decisionDate }, today }) {
  if (decisionDate) return { key: 'done', date: formatMonthDay(decisionDate) };
  if (!sentDate) return { key: 'todo' };

  const { expectedDate, extendedDate } = getDecisionDates(sentDate);
  if (today <= expectedDate) return { key: 'expected', date: formatMonthDay(expectedDate) };
  return {
    key: today <= extendedDate ? 'extended' : 'overdue',
    date: formatMonthDay(extendedDate),
  };
}

const MESSAGE_GETTERS_BY_STEP = {
  fax: getFaxMessage,
  filing: getFilingMessage,
  receipt: getReceiptMessage,
  visit: getVisitMessage,
  doctorNote: getDoctorNoteMessage,
  decision: getDecisionMessage,
};

export function describeStep({ name, state }, { delivery, followUp = {}, today }, t) {
  const getMessage = MESSAGE_GETTERS_BY_STEP[name];
  const { key, ...values } = getMessage({ isDone: state === 'done', delivery, followUp, today });
  return { description: t(`followUp.${name}.states.${key}`, values), hasError: key === 'failed' };
}
