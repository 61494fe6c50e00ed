import { deleteCardTestResults } from './repository.js';

export function handleCardDeletion(_dependencies, { transaction, cardId }) {
  return deleteCardTestResults(transaction, cardId);
}
