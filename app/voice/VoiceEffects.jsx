import { useAccount } from '@/hooks/useAccount';
import { DeletedCardCleanup } from '../assessments/DeletedCardCleanup';
import { useVoiceDrafts } from './useVoiceDrafts';

/** Opens the draft store, so that sign-out warns, and deletes the recordings of deleted cards. */
export function VoiceEffects() {
  const { drafts, discardDraft } = useVoiceDrafts();
  const isFamily = useAccount().role === 'family';
  return isFamily && <DeletedCardCleanup items={drafts} onRemove={({ id }) => discardDraft(id)} />;
}
