import { addVoicePart } from '@naranhi/domain';
import { useCallback } from 'react';
import { useSession } from '@/contexts/SessionContext';
import { useAccountStore } from '@/hooks/useAccountStore';
import { voiceDraftStore } from '@/stores/voiceDraftStore';

const getDraftDirectory = (draftId) => `voice/${draftId}`;

export function getPartPath(draftId, part) {
  return `${getDraftDirectory(draftId)}/${part}.m4a`;
}

/** The drafts and their audio files. Both survive a restart. */
export function useVoiceDrafts() {
  const { storage } = useSession();
  const { drafts, addDraft, updateDraft, removeDraft } = useAccountStore(voiceDraftStore);

  async function savePart(draftId, { uri, ...recording }) {
    await storage.importFile(getPartPath(draftId, recording.part), uri);
    updateDraft(draftId, (draft) => addVoicePart(draft, recording));
  }

  const discardDraft = useCallback(
    async (draftId) => {
      await storage.removeDirectory(getDraftDirectory(draftId));
      removeDraft(draftId);
    },
    [removeDraft, storage],
  );

  return { drafts, addDraft, updateDraft, savePart, discardDraft };
}
