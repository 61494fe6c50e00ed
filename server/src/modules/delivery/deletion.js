import * as repository from './retentionRepository.js';
import { scheduleFaxCancellation } from './scheduling.js';

/** An application that the user has sent continues to its outcome, as a read-only record. */
export function handleCardDeletion(_dependencies, { transaction, cardId }) {
  return repository.deleteCardDrafts(transaction, cardId);
}

/** Deleting the user then cascades to every application, so a queued one is never dialed. */
export async function handleAccountDeletion({ clock }, { transaction, userId: ownerId }) {
  await repository.lockApplicationsOfOwner(transaction, ownerId);
  for (const faxId of await repository.listPendingFaxIds(transaction, ownerId)) {
    await scheduleFaxCancellation(transaction, faxId);
  }
  await repository.insertAnonymizedRows(transaction, { ownerId, anonymizedAt: clock.now() });
}
