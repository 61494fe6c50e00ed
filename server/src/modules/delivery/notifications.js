import { getSeoulDate } from '@naranhi/domain';
import { deleteNotification } from '../notifications/repository.js';
import { notifyOperators, notifyUser } from '../notifications/service.js';

const APPLICATION_TYPES_BY_STATUS = { sent: 'applicationSent', failed: 'applicationFailed' };
const DOCTOR_NOTE_TYPES_BY_STATUS = { sent: 'doctorNoteSent', failed: 'doctorNoteFailed' };

const getOutcomeKey = (applicationId) => `delivery:${applicationId}`;

export function deleteOutcomeNotification(transaction, { applicationId, ownerId }) {
  const deduplicationKey = getOutcomeKey(applicationId);
  return deleteNotification(transaction, { userId: ownerId, deduplicationKey });
}

/** Replaces an earlier failure notification, which the new outcome makes obsolete. */
export async function notifyOwnerOfOutcome(transaction, delivery) {
  const { applicationId, ownerId, parentId, status, finishedAt } = delivery;
  const typesByStatus = parentId ? DOCTOR_NOTE_TYPES_BY_STATUS : APPLICATION_TYPES_BY_STATUS;

  await deleteOutcomeNotification(transaction, delivery);
  await notifyUser(transaction, {
    userId: ownerId,
    type: typesByStatus[status],
    targetId: applicationId,
    deduplicationKey: getOutcomeKey(applicationId),
    createdAt: finishedAt,
  });
}

/** Notifies each operator at most once a day for one district. */
export async function notifyOperatorsOfUnconfirmedRoute(transaction, route, createdAt) {
  const { regionCode, districtName } = route;
  await notifyOperators(transaction, {
    type: 'branchConfirmationNeeded',
    targetId: regionCode,
    params: { districtName },
    deduplicationKey: `branch:${regionCode}:${getSeoulDate(createdAt)}`,
    createdAt,
  });
}
