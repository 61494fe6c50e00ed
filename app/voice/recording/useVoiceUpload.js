import { applyVoiceFailure } from '@naranhi/domain';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useSession } from '@/contexts/SessionContext';
import { updateCachedVoiceResults } from '@/hooks/useVoiceResults';
import { createVoiceResult } from '@/services/voiceService';
import { getPartPath, useVoiceDrafts } from '../useVoiceDrafts';

const isQualityFailure = (error) => error?.status === 422;

async function createUploadFiles(storage, draft) {
  const files = {};
  for (const part of Object.keys(draft.secondsByPart)) {
    const options = { name: `${part}.m4a`, type: 'audio/mp4' };
    files[part] = await storage.createUploadPart(getPartPath(draft.id, part), options);
  }
  return files;
}

/** The recordings stay on the device until the server returns a result. */
export function useVoiceUpload(draftId) {
  const navigation = useNavigation();
  const { storage, flushOutbox } = useSession();
  const { drafts, updateDraft, discardDraft } = useVoiceDrafts();
  const [sentFraction, setSentFraction] = useState(0);

  const { mutate, error } = useMutation({
    async mutationFn() {
      const draft = drafts.find(({ id }) => id === draftId);
      setSentFraction(0);
      // The draft's card can still be in the outbox.
      await flushOutbox();
      const files = await createUploadFiles(storage, draft);
      return createVoiceResult({ ...draft, files, onProgress: setSentFraction });
    },
    async onSuccess(result) {
      updateCachedVoiceResults((results) => [
        result,
        ...results.filter(({ id }) => id !== draftId),
      ]);
      await discardDraft(draftId);
    },
    onError(uploadError) {
      if (!isQualityFailure(uploadError)) return;
      const [[part, reason]] = Object.entries(uploadError.fieldErrors);
      // An earlier upload that was still in flight can have reported the same failure.
      updateDraft(draftId, (draft) =>
        draft.failure ? draft : applyVoiceFailure(draft, { part, reason }),
      );
    },
  });

  // A callback that is passed to `mutate` does not run after the user has left the screen.
  const startUpload = useCallback(() => {
    mutate(undefined, {
      onSuccess: ({ id }) => navigation.replace('VoiceResult', { resultId: id }),
    });
  }, [mutate, navigation]);

  return { startUpload, sentFraction, error: isQualityFailure(error) ? null : error };
}
