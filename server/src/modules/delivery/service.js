import { getErasureDate } from '@naranhi/domain';
import { ApiError, NotFoundError } from '../../errors.js';
import { listAttempts } from './attemptRepository.js';
import * as repository from './repository.js';
import { markQueued } from './transitions.js';

function assertOwner(delivery, ownerId) {
  if (delivery?.ownerId !== ownerId) throw new NotFoundError('Application');
}

export function assertWritable(delivery) {
  if (!delivery.isCardDeleted) return;
  throw new ApiError(409, 'application_card_deleted', 'The card of the application was deleted');
}

export function assertStatus({ status }, expectedStatuses) {
  if (expectedStatuses.includes(status)) return;
  const message = `The status is ${status}; expected ${expectedStatuses.join(' or ')}`;
  throw new ApiError(409, 'delivery_status_changed', message);
}

/** Throws a 404 unless `applicationId` is an application of `ownerId`. */
export async function getOwnedDelivery(database, { applicationId, ownerId }) {
  const delivery = await repository.findDelivery(database, applicationId);
  assertOwner(delivery, ownerId);
  return delivery;
}

/** Runs `callback(transaction, delivery)` on the locked, writable application of `ownerId`. */
export function changeOwnedDelivery(database, { applicationId, ownerId }, callback) {
  return database.runTransaction(async (transaction) => {
    const delivery = await repository.lockDelivery(transaction, applicationId);
    assertOwner(delivery, ownerId);
    assertWritable(delivery);
    return callback(transaction, delivery);
  });
}

/** Adds the fields that derive from the configuration and from the delivery's `attemptHistory`. */
export function describeDelivery(config, delivery, attemptHistory) {
  return {
    ...delivery,
    attemptHistory,
    attempts: attemptHistory.length,
    faxId: attemptHistory.findLast(({ faxId }) => faxId)?.faxId ?? null,
    nextAttemptAt: delivery.status === 'queued' ? delivery.dueAt : null,
    confirmationDeadline: delivery.isAwaitingConfirmation
      ? new Date(delivery.queuedAt.getTime() + config.branchConfirmationTimeoutMs)
      : null,
  };
}

export async function getDelivery({ database, config }, key) {
  const delivery = await getOwnedDelivery(database, key);
  const attemptHistory = await listAttempts(database, [delivery.applicationId]);
  return {
    ...describeDelivery(config, delivery, attemptHistory),
    erasureDate: getErasureDate(delivery),
  };
}

/** Returns the changed delivery. It is read before the commit, which notifies the job worker. */
export function changeAndGetDelivery(dependencies, key, callback) {
  return changeOwnedDelivery(dependencies.database, key, async (transaction, delivery) => {
    await callback(transaction, delivery);
    return getDelivery({ ...dependencies, database: transaction }, key);
  });
}

/** Faxes are free, so this keeps one account from flooding a branch. */
async function assertBelowFaxLimit({ config, clock }, transaction, ownerId) {
  await repository.lockFaxCount(transaction, ownerId);
  const faxCount = await repository.countFaxesOfLastDay(transaction, { ownerId, now: clock.now() });
  if (faxCount < config.faxesPerAccountDay) return;
  const message = `An account sends at most ${config.faxesPerAccountDay} faxes in 24 hours`;
  throw new ApiError(429, 'too_many_faxes', message);
}

/** Repeating the request with the same `packetId` changes nothing. */
export function sendApplication(dependencies, key, packetId) {
  return changeAndGetDelivery(dependencies, key, async (transaction, delivery) => {
    if (delivery.packetId === packetId) return;
    assertStatus(delivery, ['draft']);

    const packet = await repository.findCurrentPacket(transaction, { ...key, packetId });
    if (!packet) {
      throw new ApiError(409, 'packet_outdated', 'packetId is not the packet of the current draft');
    }
    await assertBelowFaxLimit(dependencies, transaction, key.ownerId);
    await markQueued(dependencies, transaction, { ...delivery, ...packet });
  });
}

/** Queues a failed `delivery` again. Returns false if an earlier request already did. */
export async function requeueFailedDelivery(dependencies, transaction, delivery) {
  if (['queued', 'sending', 'sent'].includes(delivery.status)) return false;
  assertStatus(delivery, ['failed']);
  if (delivery.erasedAt) {
    throw new ApiError(409, 'delivery_packet_erased', 'The packet of the application was erased');
  }
  await markQueued(dependencies, transaction, delivery);
  return true;
}

export function retryDelivery(dependencies, key) {
  return changeAndGetDelivery(dependencies, key, (transaction, delivery) =>
    requeueFailedDelivery(dependencies, transaction, delivery),
  );
}

export function returnToDraft(dependencies, key) {
  return changeAndGetDelivery(dependencies, key, async (transaction, delivery) => {
    if (delivery.status === 'draft') return;
    assertStatus(delivery, ['queued', 'failed']);
    await repository.resetToDraft(transaction, { ...key, updatedAt: dependencies.clock.now() });
  });
}
