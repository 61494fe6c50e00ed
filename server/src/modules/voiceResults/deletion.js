import { deleteCardVoiceResults } from './repository.js';

export function handleCardDeletion(dependencies, { transaction, cardId }) {
  return deleteCardVoiceResults(transaction, cardId);
}
