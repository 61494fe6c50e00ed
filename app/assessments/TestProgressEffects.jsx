import { useAccount } from '@/hooks/useAccount';
import { useAccountStore } from '@/hooks/useAccountStore';
import { testProgressStore } from '@/stores/testProgressStore';
import { DeletedCardCleanup } from './DeletedCardCleanup';

/** Opens the progress store, so that sign-out counts its tests, and drops those of deleted cards. */
export function TestProgressEffects() {
  const { tests, removeTest } = useAccountStore(testProgressStore);
  const isFamily = useAccount().role === 'family';
  return isFamily && <DeletedCardCleanup items={tests} onRemove={removeTest} />;
}
