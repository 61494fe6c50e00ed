import { useEffect } from 'react';
import { useAccount } from '@/hooks/useAccount';
import { useAccountStore } from '@/hooks/useAccountStore';
import { useCards } from '@/hooks/useCards';
import { testProgressStore } from '@/stores/testProgressStore';

function DeletedCardCleanup({ tests, removeTest }) {
  const { data: cards, isSuccess } = useCards();

  useEffect(() => {
    if (!isSuccess) return;
    tests
      .filter(({ cardId }) => cardId && !cards.some(({ id }) => id === cardId))
      .forEach(removeTest);
  }, [cards, isSuccess, removeTest, tests]);

  return null;
}

/** Opens the progress store, so that sign-out counts its tests, and drops those of deleted cards. */
export function TestProgressEffects() {
  const { tests, removeTest } = useAccountStore(testProgressStore);
  const isFamily = useAccount().role === 'family';
  return isFamily && <DeletedCardCleanup tests={tests} removeTest={removeTest} />;
}
