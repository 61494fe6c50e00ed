// The delivery state machine. Each function takes a delivery that `transaction` has locked.
import { MAX_FAX_ATTEMPT_COUNT } from '@naranhi/domain';
import { findBranchRoute } from '../branches/repository.js';
import { findPendingAttempt, insertAttempt, updateAttemptStatus } from './attemptRepository.js';
import { notifyOperatorsOfUnconfirmedRoute, notifyOwnerOfOutcome } from './notifications.js';
import { saveDelivery } from './repository.js';
import { scheduleFaxCancellation, scheduleNextStep } from './scheduling.js';

async function saveUnfinishedDelivery({ clock }, transaction, delivery, nextStepDelayMs) {
  const now = clock.now();
  const dueAt = new Date(now.getTime() + nextStepDelayMs);
  const unfinishedDelivery = { ...delivery, dueAt, finishedAt: null, updatedAt: now };
  await saveDelivery(transaction, unfinishedDelivery);
  await scheduleNextStep(transaction, unfinishedDelivery, now);
}

async function saveFinishedDelivery({ clock }, transaction, delivery) {
  const pendingAttempt = await findPendingAttempt(transaction, delivery.applicationId);
  if (pendingAttempt) await updateAttemptStatus(transaction, pendingAttempt.id, 'cancelled');
  if (pendingAttempt?.faxId) await scheduleFaxCancellation(transaction, pendingAttempt.faxId);

  const now = clock.now();
  const finishedDelivery = { ...delivery, dueAt: null, finishedAt: now, updatedAt: now };
  await saveDelivery(transaction, finishedDelivery);
  await notifyOwnerOfOutcome(transaction, finishedDelivery);
}

/** From `draft` or `failed` to `queued`, with a full set of attempts. */
export async function markQueued(dependencies, transaction, delivery) {
  const queuedAt = dependencies.clock.now();
  const route = await findBranchRoute(transaction, delivery.regionCode);
  const queuedDelivery = {
    ...delivery,
    status: 'queued',
    insurerBranch: route.branchName,
    faxNumber: route.faxNumber,
    queuedAt,
    failedAttemptCount: 0,
    failureReason: null,
  };
  await saveUnfinishedDelivery(dependencies, transaction, queuedDelivery, 0);
  if (!route.isConfirmed) await notifyOperatorsOfUnconfirmedRoute(transaction, route, queuedAt);
}

/** From `queued` to `sending`. Returns the new attempt, addressed to the current fax number. */
export async function markSending(dependencies, transaction, delivery) {
  const { config, clock } = dependencies;
  const { branchName, faxNumber } = await findBranchRoute(transaction, delivery.regionCode);
  const sendingDelivery = { ...delivery, status: 'sending', insurerBranch: branchName, faxNumber };
  await saveUnfinishedDelivery(
    dependencies,
    transaction,
    sendingDelivery,
    config.faxEventTimeoutMs,
  );
  return insertAttempt(transaction, { ...sendingDelivery, startedAt: clock.now() });
}

export function markSent(dependencies, transaction, delivery) {
  const sentDelivery = { ...delivery, status: 'sent', failureReason: null };
  return saveFinishedDelivery(dependencies, transaction, sentDelivery);
}

export function markFailed(dependencies, transaction, delivery, failureReason) {
  const failedDelivery = { ...delivery, status: 'failed', failureReason };
  return saveFinishedDelivery(dependencies, transaction, failedDelivery);
}

/** From `sending` to `queued` for an automatic retry, or to `failed` after the last attempt. */
export function countFailedAttempt(dependencies, transaction, delivery) {
  const failedAttemptCount = delivery.failedAttemptCount + 1;
  const queuedDelivery = { ...delivery, status: 'queued', failedAttemptCount };
  if (failedAttemptCount === MAX_FAX_ATTEMPT_COUNT) {
    return markFailed(dependencies, transaction, queuedDelivery, 'attemptsExhausted');
  }
  const { faxRetryDelayMs } = dependencies.config;
  return saveUnfinishedDelivery(dependencies, transaction, queuedDelivery, faxRetryDelayMs);
}
