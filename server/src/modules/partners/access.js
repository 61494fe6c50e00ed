import { ApiError } from '../../errors.js';
import { notifyUser } from '../notifications/service.js';
import { findApprovedCenterId, findApprovedUserId } from './claimRepository.js';

export class PartnerRequiredError extends ApiError {
  constructor() {
    super(403, 'partner_required', 'The operation requires an approved center claim');
  }
}

/** Returns the id of the center that `user` acts for. Throws a 403 unless its claim is approved. */
export async function getPartnerCenterId(database, user) {
  const centerId = await findApprovedCenterId(database, user.id);
  if (!centerId) throw new PartnerRequiredError();
  return centerId;
}

/** Notifies the account that acts for the center of a match or an offer, if there is one. */
export async function notifyCenter(transaction, { id, centerId }, { type, now }) {
  const userId = await findApprovedUserId(transaction, centerId);
  if (userId) await notifyUser(transaction, { userId, type, targetId: id, createdAt: now });
}
