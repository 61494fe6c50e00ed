import { findBranchRoute } from '../branches/repository.js';
import * as attempts from './attemptRepository.js';
import { lockDelivery } from './repository.js';
import { countFailedAttempt, markFailed, markSent } from './transitions.js';

/** Returns the locked delivery, or null if `attempt` is no longer its pending attempt. */
export async function lockDeliveryOfPendingAttempt(transaction, attempt) {
  const delivery = await lockDelivery(transaction, attempt.applicationId);
  const pendingAttempt = await attempts.findPendingAttempt(transaction, attempt.applicationId);
  return pendingAttempt?.id === attempt.id ? delivery : null;
}

/** Ends a pending `attempt` with `status`. An attempt that has already ended is left unchanged. */
export function recordFailure(dependencies, attempt, status) {
  return dependencies.database.runTransaction(async (transaction) => {
    const delivery = await lockDeliveryOfPendingAttempt(transaction, attempt);
    if (!delivery) return;
    await attempts.updateAttemptStatus(transaction, attempt.id, status);
    await countFailedAttempt(dependencies, transaction, delivery);
  });
}

/** A delivery counts even after its attempt has ended, because the branch has the packet. */
function recordDelivery(dependencies, { applicationId, faxId }) {
  return dependencies.database.runTransaction(async (transaction) => {
    const delivery = await lockDelivery(transaction, applicationId);
    // A return to draft or an account deletion can remove the attempt before the lock is granted.
    const attempt = await attempts.findAttemptByFaxId(transaction, faxId);
    if (!attempt) return;
    await attempts.updateAttemptStatus(transaction, attempt.id, 'delivered');

    const wasFaxed = delivery.status === 'sent' && !delivery.filedElsewhereDate;
    if (wasFaxed) return;

    // A fax that reached a number which an operator has since corrected did not reach the branch.
    const { faxNumber } = await findBranchRoute(transaction, delivery.regionCode);
    if (attempt.faxNumber === faxNumber) {
      await markSent(dependencies, transaction, delivery);
    } else if (attempt.status === 'pending') {
      await countFailedAttempt(dependencies, transaction, delivery);
    }
  });
}

/** The FaxSender's listener. Resolves to false if no attempt has `faxId` yet. */
export async function recordFaxEvent(dependencies, { faxId, status }) {
  const attempt = await attempts.findAttemptByFaxId(dependencies.database, faxId);
  if (!attempt) return false;

  if (status === 'delivered') await recordDelivery(dependencies, attempt);
  else await recordFailure(dependencies, attempt, 'failed');
  return true;
}

/** Returns the attempt's final status, after cancelling a job that is unfinished. */
async function finalizeFaxJob(faxSender, faxId) {
  if (!faxId) return 'interrupted';

  const status = await faxSender.getStatus(faxId);
  if (status === 'delivered' || status === 'failed') return status;

  await faxSender.cancel(faxId);
  // The job can finish between the query and the cancellation.
  return (await faxSender.getStatus(faxId)) === 'delivered' ? 'delivered' : 'timedOut';
}

/** Dialing again could duplicate the fax, so this waits one more timeout and then fails. */
function handleUnreachableFaxSender(dependencies, attempt) {
  const { database, config, clock } = dependencies;
  return database.runTransaction(async (transaction) => {
    const delivery = await lockDeliveryOfPendingAttempt(transaction, attempt);
    if (delivery && clock.now() - delivery.dueAt >= config.faxEventTimeoutMs) {
      await markFailed(dependencies, transaction, delivery, 'outcomeUnknown');
    }
  });
}

/** Resolves an `attempt` whose delivery event did not arrive within FAX_EVENT_TIMEOUT_MS. */
export async function resolveOverdueAttempt(dependencies, attempt) {
  const { faxSender, logger } = dependencies;
  const status = await finalizeFaxJob(faxSender, attempt.faxId).catch((error) => {
    logger.error({ err: error, attemptId: attempt.id }, 'Querying the fax job failed');
    return null;
  });

  if (status === null) await handleUnreachableFaxSender(dependencies, attempt);
  else if (status === 'delivered') await recordDelivery(dependencies, attempt);
  else await recordFailure(dependencies, attempt, status);
}
