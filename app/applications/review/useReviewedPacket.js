import { hasSameSignedContent } from '@naranhi/domain';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useToday } from '@/hooks/useToday';
import { ApiError } from '@/services/apiError';
import { getApplication } from '@/services/applicationService';
import { createPacket } from '@/services/packetService';
import { outboxStore } from '@/stores/outboxStore';
import { assertFilesUploaded } from '../attachments/uploadQueue';
import { useFlushUploads } from '../attachments/useFlushUploads';
import { removeLocalDraft } from '../drafts/localDrafts';

/** Throws if the server refused the draft, its card or one of its files. */
function assertSynced(session, draft) {
  const rejectedEntry = session
    .getStore(outboxStore)
    .getState()
    .entries.find(({ id, rejection }) => rejection && [draft.id, draft.cardId].includes(id));
  if (rejectedEntry) throw new ApiError(rejectedEntry.rejection);
  assertFilesUploaded(session, draft.id);
}

/**
 * Returns the query of the packet that the server renders from `draft`. If the server holds other
 * answers than the screen shows, it renders nothing, and the form reloads the server's copy.
 */
export function useReviewedPacket(draft, { isEnabled }) {
  const session = useSession();
  const today = useToday();
  const flushUploads = useFlushUploads();
  const { showError } = useToast();

  async function preparePacket() {
    await flushUploads();
    assertSynced(session, draft);
    if (hasSameSignedContent(await getApplication(draft.id), draft)) return createPacket(draft.id);

    const error = new ApiError({ code: 'draft_replaced' });
    showError(error);
    await removeLocalDraft(session, draft.id);
    throw error;
  }

  return useQuery({
    // The form is dated, so a review that stays open overnight renders it again.
    queryKey: ['reviewedPackets', draft.id, draft.storedAtMs, today],
    queryFn: preparePacket,
    enabled: isEnabled,
    // Send awaits this query, so offline it must fail. A paused query would send later by itself.
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    gcTime: 0,
  });
}
