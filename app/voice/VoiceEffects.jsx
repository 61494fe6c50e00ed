import { useEffect } from 'react';
import { useAccount } from '@/hooks/useAccount';
import { useCards } from '@/hooks/useCards';
import { useVoiceDrafts } from './useVoiceDrafts';

function DeletedCardCleanup({ drafts, discardDraft }) {
  const { data: cards, isSuccess, isFetchedAfterMount } = useCards();
  const areCardsCurrent = isSuccess && isFetchedAfterMount;

  useEffect(() => {
    if (!areCardsCurrent) return;
    drafts
      .filter(({ cardId }) => cardId && !cards.some(({ id }) => id === cardId))
      .forEach(({ id }) => discardDraft(id));
  }, [areCardsCurrent, cards, discardDraft, drafts]);

  return null;
}

/** Opens the draft store, so that sign-out warns, and deletes the recordings of deleted cards. */
export function VoiceEffects() {
  const { drafts, discardDraft } = useVoiceDrafts();
  const { role } = useAccount();
  return role === 'family' && <DeletedCardCleanup drafts={drafts} discardDraft={discardDraft} />;
}
