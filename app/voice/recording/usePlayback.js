import { useEffect, useState } from 'react';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useSession } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { getPartPath } from '../useVoiceDrafts';

/** Plays one part of a draft at a time. Playback stops on unmount. */
export function usePlayback(draftId) {
  const { recorder } = useAdapters();
  const { storage } = useSession();
  const { showError } = useToast();
  const [playingPart, setPlayingPart] = useState(null);

  useEffect(() => {
    if (!playingPart) return undefined;
    const playback = storage
      .getFileUri(getPartPath(draftId, playingPart))
      .then((uri) => recorder.startPlayback(uri, { onEnd: () => setPlayingPart(null) }))
      .catch(() => {
        setPlayingPart(null);
        showError({ code: 'playback_failed' });
      });
    return () => void playback.then((stopPlayback) => stopPlayback?.());
  }, [draftId, playingPart, recorder, showError, storage]);

  return { playingPart, togglePart: (part) => setPlayingPart(part === playingPart ? null : part) };
}
