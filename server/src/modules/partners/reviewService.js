import { ApiError, NotFoundError } from '../../errors.js';
import { closeJobPosts } from '../jobPosts/service.js';
import { cancelCenterMatches } from '../matches/lifecycle.js';
import { notifyUser } from '../notifications/service.js';
import { logOperatorAction } from '../operatorActions/repository.js';
import * as centerRepository from './centerRepository.js';
import * as claimRepository from './claimRepository.js';
import { ClaimStatusError } from './claimService.js';

const REVIEWS_BY_ACTION = {
  approve: { fromStatus: 'pending', status: 'approved', notificationType: 'claimApproved' },
  reject: { fromStatus: 'pending', status: 'rejected', notificationType: 'claimRejected' },
  revoke: { fromStatus: 'approved', status: 'revoked', notificationType: 'claimRevoked' },
};

function notifyClaimant(transaction, claim, { type, now }) {
  return notifyUser(transaction, {
    userId: claim.userId,
    type,
    targetId: claim.id,
    createdAt: now,
  });
}

async function publishRegistration(transaction, claim) {
  const { institutionCode } = claim;
  if (await centerRepository.isCenterListed(transaction, { institutionCode })) {
    throw new ApiError(409, 'center_already_listed', 'A listed center has this institutionCode');
  }
  await centerRepository.publishRegisteredCenter(transaction, claim);
}

async function startPartnership(transaction, claim, now) {
  if (claim.isRegistration) await publishRegistration(transaction, claim);
  await centerRepository.grantPartnerStatus(transaction, claim, now);
  const otherClaims = await claimRepository.rejectPendingClaims(transaction, {
    centerId: claim.centerId,
    reason: 'alreadyClaimed',
  });
  for (const otherClaim of otherClaims) {
    await notifyClaimant(transaction, otherClaim, { type: 'claimRejected', now });
  }
}

/** Removes the partner status of the center of `claim`, and ends its matches, posts and offers. */
export async function endPartnership(transaction, claim, now) {
  const { centerId } = claim;
  // This waits for the matches and posts that are being inserted, so the next steps include them.
  await centerRepository.removePartnerStatus(transaction, claim);
  if (claim.isRegistration) await centerRepository.hideRegisteredCenter(transaction, centerId);
  await cancelCenterMatches(transaction, { centerId, now });
  await closeJobPosts(transaction, { centerId, now });
}

/** `action` is `approve`, `reject` or `revoke`. Repeating an action changes nothing. */
export function reviewClaim({ database, clock }, { claimId, operatorId, action, reason }) {
  const { fromStatus, status, notificationType } = REVIEWS_BY_ACTION[action];
  const now = clock.now();

  return database.runTransaction(async (transaction) => {
    await claimRepository.lockClaims(transaction);
    const claim = await claimRepository.findClaim(transaction, claimId);
    if (!claim) throw new NotFoundError('Claim');
    if (claim.status === status) return claim;
    if (claim.status !== fromStatus) throw new ClaimStatusError(claim.status);

    await claimRepository.updateClaimStatus(transaction, { claimId, status, reason });
    if (status === 'approved') await startPartnership(transaction, claim, now);
    if (status === 'revoked') await endPartnership(transaction, claim, now);
    await notifyClaimant(transaction, claim, { type: notificationType, now });
    await logOperatorAction(transaction, {
      operatorId,
      action: `${action}CenterClaim`,
      targetId: claimId,
      details: { centerId: claim.centerId, reason },
      createdAt: now,
    });
    return claimRepository.findClaim(transaction, claimId);
  });
}
