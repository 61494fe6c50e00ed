import { useEffect } from 'react';
import { useCards } from '@/hooks/useCards';

/** Calls `onRemove(item)` for each of `items` whose `cardId` no longer exists. */
export function DeletedCardCleanup({ items, onRemove }) {
  const { data: cards, isSuccess } = useCards();

  useEffect(() => {
    if (!isSuccess) return;
    items
      .filter(({ cardId }) => cardId && !cards.some(({ id }) => id === cardId))
      .forEach((item) => onRemove(item));
  }, [cards, isSuccess, items, onRemove]);

  return null;
}
