import { listCards } from '@/services/cardService';
import { outboxStore } from '@/stores/outboxStore';
import { selectionStore } from '@/stores/selectionStore';
import { useAccountStore } from './useAccountStore';
import { useSyncedCollection, useSyncedWrites } from './useSyncedCollection';

export function useCards() {
  return useSyncedCollection('cards', listCards);
}

/** `data` is undefined while the cards load, and null if there is no such card. */
export function useCard(cardId) {
  const query = useCards();
  return { ...query, data: query.data && (query.data.find(({ id }) => id === cardId) ?? null) };
}

/** Returns the card that the user last selected, else the first card, else null. */
export function useSelectedCard() {
  const { data: cards = [] } = useCards();
  const { cardId, selectCard } = useAccountStore(selectionStore);
  return { card: cards.find(({ id }) => id === cardId) ?? cards[0] ?? null, selectCard };
}

export function useCardWrites() {
  const { saveItem, deleteItem } = useSyncedWrites('cards');
  const removeEntries = useAccountStore(outboxStore, (state) => state.removeEntries);

  function deleteCard(cardId) {
    removeEntries((entry) => entry.body?.cardId === cardId);
    deleteItem(cardId);
  }

  return { saveCard: saveItem, deleteCard };
}
