import { cancelFamilyMatches } from './lifecycle.js';
import { anonymizeMatches, lockOwnerCards } from './writeRepository.js';

async function removeMatches(transaction, { ownerId, cardId, now }) {
  await cancelFamilyMatches(transaction, { ownerId, cardId, now });
  await anonymizeMatches(transaction, { ownerId, cardId });
}

export function handleCardDeletion({ clock }, { transaction, cardId, userId }) {
  return removeMatches(transaction, { ownerId: userId, cardId, now: clock.now() });
}

export async function handleAccountDeletion({ clock }, { transaction, userId }) {
  await lockOwnerCards(transaction, userId);
  await removeMatches(transaction, { ownerId: userId, now: clock.now() });
}
