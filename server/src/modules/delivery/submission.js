import { setTimeout as sleep } from 'node:timers/promises';
import { updateAttemptFaxId } from './attemptRepository.js';
import { lockDeliveryOfPendingAttempt, recordFailure } from './outcomes.js';
import { getEncryptedPdf } from './repository.js';
import { scheduleFaxCancellation } from './scheduling.js';

const TRANSACTION_RETRY_DELAYS_MS = [50, 250, 1000, 5000];

async function runTransactionWithRetries({ database, logger }, callback) {
  for (const delayMs of TRANSACTION_RETRY_DELAYS_MS) {
    try {
      return await database.runTransaction(callback);
    } catch (error) {
      logger.warn({ err: error, delayMs }, 'Retrying the fax submission transaction');
      await sleep(delayMs);
    }
  }
  return database.runTransaction(callback);
}

/** Resolves to `{ faxId }`, or to `{ isRejected: true }` if the FaxSender refuses the job. */
async function sendPdf({ faxSender, logger }, attempt, pdf) {
  try {
    return { faxId: await faxSender.send(attempt.faxNumber, pdf) };
  } catch (error) {
    logger.error({ err: error, attemptId: attempt.id }, 'The FaxSender rejected the job');
    return { isRejected: true };
  }
}

/**
 * Hands the reviewed PDF to the FaxSender, at most once. The row lock is held meanwhile, so that a
 * late delivery event or an account deletion cannot commit between the check and the dial. A failed
 * transaction is retried with the same result, because a lost faxId would cause a duplicate fax.
 */
export async function submitAttempt(dependencies, attempt) {
  let result = null;

  await runTransactionWithRetries(dependencies, async (transaction) => {
    const delivery = await lockDeliveryOfPendingAttempt(transaction, attempt);
    if (delivery && !result) {
      const encryptedPdf = await getEncryptedPdf(transaction, delivery.packetId);
      result = await sendPdf(
        dependencies,
        attempt,
        dependencies.cipher.decryptBuffer(encryptedPdf),
      );
    }
    if (!result?.faxId) return;

    await updateAttemptFaxId(transaction, attempt.id, result.faxId);
    if (!delivery) await scheduleFaxCancellation(transaction, result.faxId);
  });

  if (result?.isRejected) await recordFailure(dependencies, attempt, 'rejected');
}
