import { getFormTitle, MAX_FAX_ATTEMPT_COUNT } from '@naranhi/domain';
import { formatDateTime } from '@/locales/format';

const APPEARANCES_BY_STATE = {
  draft: { icon: 'create', tone: 'purple' },
  queued: { icon: 'time', tone: 'blue' },
  awaitingConfirmation: { icon: 'shield-checkmark', tone: 'amber' },
  awaitingRetry: { icon: 'refresh-circle', tone: 'amber' },
  sending: { icon: 'print', tone: 'blue' },
  sent: { icon: 'checkmark-circle', tone: 'green' },
  filedElsewhere: { icon: 'checkmark-circle', tone: 'green' },
  attemptsExhausted: { icon: 'alert-circle', tone: 'rose' },
  branchUnconfirmed: { icon: 'alert-circle', tone: 'rose' },
  outcomeUnknown: { icon: 'help-circle', tone: 'rose' },
};

function getDisplayState(delivery) {
  const { status, failureReason, confirmationDeadline, failedAttemptCount } = delivery;
  if (delivery.filedElsewhereDate) return 'filedElsewhere';
  if (status === 'failed') return failureReason;
  if (confirmationDeadline) return 'awaitingConfirmation';
  return status === 'queued' && failedAttemptCount > 0 ? 'awaitingRetry' : status;
}

/** Returns the `icon`, `tone`, short `label`, `title` and `description` of the delivery's state. */
export function describeDeliveryState(delivery, t) {
  const state = getDisplayState(delivery);
  const { confirmationDeadline, nextAttemptAt, finishedAt, updatedAt } = delivery;
  return {
    ...APPEARANCES_BY_STATE[state],
    label: t(`delivery.states.${state}.label`),
    title: t(`delivery.states.${state}.title`),
    description: t(`delivery.states.${state}.description`, {
      branchName: delivery.insurerBranch,
      time: formatDateTime(confirmationDeadline ?? nextAttemptAt ?? finishedAt ?? updatedAt),
      count: MAX_FAX_ATTEMPT_COUNT - delivery.failedAttemptCount,
    }),
  };
}

export function getDocumentName(delivery, t) {
  if (delivery.parentId) return t('followUp.doctorNote.title');
  return t(`applications.titles.${getFormTitle(delivery)}`);
}
