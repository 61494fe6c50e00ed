import { findPendingAttempt } from './attemptRepository.js';
import { resolveOverdueAttempt } from './outcomes.js';
import { lockDelivery } from './repository.js';
import { deleteExpiredAnonymizedRows } from './retentionRepository.js';
import { scheduleDueDeliveries, scheduleNextStep } from './scheduling.js';
import { submitAttempt } from './submission.js';
import { markFailed, markSending } from './transitions.js';

/** Returns the `newAttempt` to submit, the `overdueAttempt` to resolve, or neither. */
async function claimDueStep(dependencies, transaction, applicationId) {
  const { config, clock } = dependencies;
  const delivery = await lockDelivery(transaction, applicationId);
  const now = clock.now();
  if (!delivery?.dueAt) return {};

  if (delivery.dueAt > now) {
    await scheduleNextStep(transaction, delivery, now);
    return {};
  }
  if (delivery.status === 'sending') {
    return { overdueAttempt: await findPendingAttempt(transaction, applicationId) };
  }
  if (!delivery.isAwaitingConfirmation) {
    return { newAttempt: await markSending(dependencies, transaction, delivery) };
  }
  if (now - delivery.queuedAt >= config.branchConfirmationTimeoutMs) {
    await markFailed(dependencies, transaction, delivery, 'branchUnconfirmed');
  }
  return {};
}

/** Safe to run early, twice or concurrently: the row alone decides what happens. */
async function advanceDelivery(dependencies, { applicationId }) {
  const { newAttempt, overdueAttempt } = await dependencies.database.runTransaction((transaction) =>
    claimDueStep(dependencies, transaction, applicationId),
  );
  if (newAttempt) await submitAttempt(dependencies, newAttempt);
  if (overdueAttempt) await resolveOverdueAttempt(dependencies, overdueAttempt);
}

/** graphile-worker keeps a killed worker's job locked for 4 hours, so recovery reads the rows. */
function recoverDeliveries({ database, clock }) {
  return scheduleDueDeliveries(database, { now: clock.now() });
}

async function cancelFax({ faxSender }, { faxId }) {
  await faxSender.cancel(faxId);
}

function deleteAnonymizedApplications({ database, clock }) {
  return deleteExpiredAnonymizedRows(database, clock.now());
}

export const tasks = {
  advanceDelivery,
  recoverDeliveries,
  cancelFax,
  deleteAnonymizedApplications,
};
export const schedules = {
  recoverDeliveries: '* * * * *',
  deleteAnonymizedApplications: '23 * * * *',
};
