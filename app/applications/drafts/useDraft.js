import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSession } from '@/contexts/SessionContext';
import { useAccountStore } from '@/hooks/useAccountStore';
import { getApplication } from '@/services/applicationService';
import { draftStore } from './draftStore';
import { joinDraft, openLocalDraft, writeLocalDraft } from './localDrafts';

/** An erased draft resumes at the first step that lost a value. */
function convertToDraft(application) {
  const { id, cardId, type, changeType, formData, signatures, createdAt, editedAt } = application;
  const wasErased = Boolean(application.erasedAt);
  const step = wasErased ? 'applicant' : application.step;
  return {
    id,
    cardId,
    type,
    changeType,
    step,
    formData,
    signatures,
    unconfirmedFileIds: application.unconfirmedFileIds,
    createdAt,
    editedAt,
    wasErased,
  };
}

/** Opens the device's copy, or else downloads one. Returns the application's status. */
async function loadDraft(session, draftId) {
  if (await openLocalDraft(session, draftId)) return 'draft';

  await session.flushOutbox();
  const application = await getApplication(draftId);
  if (application.status === 'draft') await writeLocalDraft(session, convertToDraft(application));
  return application.status;
}

/** `draft` is undefined until `loadQuery` succeeds. `isSubmitted` means it is no longer a draft. */
export function useDraft(draftId) {
  const session = useSession();
  const isFocused = useIsFocused();
  const storedDraft = useAccountStore(draftStore, (state) => state.drafts[draftId]);
  const numbers = useAccountStore(draftStore, (state) => state.residentNumbers[draftId]);
  const draft = useMemo(() => joinDraft(storedDraft, numbers), [storedDraft, numbers]);

  const loadQuery = useQuery({
    queryKey: ['draftLoads', draftId],
    queryFn: () => loadDraft(session, draftId),
    enabled: isFocused && !draft,
    // The device's copy opens offline.
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: 0,
    gcTime: 0,
  });

  const isSubmitted = loadQuery.isSuccess && !loadQuery.isFetching && loadQuery.data !== 'draft';
  return { draft, loadQuery, isSubmitted };
}
