import { findUserClaim, lockClaims } from './claimRepository.js';
import { discardClaim } from './claimService.js';
import { endPartnership } from './reviewService.js';

export async function handleAccountDeletion({ clock }, { transaction, userId }) {
  if (!(await findUserClaim(transaction, userId))) return;

  // Most accounts have no claim and skip the lock. The claim can change until the lock is held.
  await lockClaims(transaction);
  const claim = await findUserClaim(transaction, userId);
  if (claim?.status === 'approved') await endPartnership(transaction, claim, clock.now());
  else if (claim) await discardClaim(transaction, claim);
}
