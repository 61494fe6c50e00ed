import { useEffect, useLayoutEffect } from 'react';
import { useSession } from '@/contexts/SessionContext';
import { useAccountStore } from '@/hooks/useAccountStore';
import { useApplications } from '@/hooks/useApplications';
import { outboxStore } from '@/stores/outboxStore';
import { draftStore } from './draftStore';
import { removeLocalDraft } from './localDrafts';

// The application was sent, or its card was deleted, on another device. No retry can succeed.
const FINAL_REJECTION_CODES = ['application_not_editable', 'not_found'];

function isObsoleteEntry({ resource, rejection }) {
  return resource === 'applications' && FINAL_REJECTION_CODES.includes(rejection?.code);
}

/** A draft with an unsent edit is never obsolete, unless the user deleted it or its card. */
function isObsoleteDraft(draft, { entries, applications, listedAtMs }) {
  const ownEntries = entries.filter(({ id }) => id === draft.id || id === draft.cardId);
  if (ownEntries.some(({ method }) => method === 'DELETE')) return true;
  if (ownEntries.some(({ id }) => id === draft.id) || listedAtMs <= draft.storedAtMs) return false;

  const summary = applications.find(({ id }) => id === draft.id);
  if (summary?.status !== 'draft') return true;
  return summary.editedAt !== draft.editedAt || (Boolean(summary.erasedAt) && !draft.wasErased);
}

/** Removes the device's copy of a draft that was sent, deleted, erased or edited elsewhere. */
export function useDraftCleanup() {
  const session = useSession();
  const { data: applications, dataUpdatedAt: listedAtMs } = useApplications();
  const { entries, removeEntries } = useAccountStore(outboxStore);

  // A layout effect removes the entry before Home can show it as a failed save.
  useLayoutEffect(() => {
    if (entries.some(isObsoleteEntry)) removeEntries(isObsoleteEntry);
  }, [entries, removeEntries]);

  useEffect(() => {
    const obsoleteDrafts = Object.values(session.getStore(draftStore).getState().drafts).filter(
      (draft) => isObsoleteDraft(draft, { entries, applications, listedAtMs }),
    );
    // A draft whose removal fails stays in the store, so the next run removes it.
    Promise.allSettled(obsoleteDrafts.map(({ id }) => removeLocalDraft(session, id)));
  }, [applications, entries, listedAtMs, session]);
}
