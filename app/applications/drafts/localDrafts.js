// A draft on the device has two parts: resident numbers in the secure store, the rest in a file.
import { mergeFormData, splitResidentNumbers } from '@naranhi/domain';
import { draftStore } from './draftStore';

const getState = (session) => session.getStore(draftStore).getState();

/** The item has the shape of a request body, because the outbox merges it into the draft's PUT. */
export function getSecureKey(draftId) {
  return `residentNumbers.${draftId}`;
}

/** Returns undefined unless both parts are in memory. */
export function joinDraft(storedDraft, residentNumbers) {
  if (!storedDraft || !residentNumbers) return undefined;
  return { ...storedDraft, formData: mergeFormData(storedDraft.formData, residentNumbers) };
}

export function getLocalDraft(session, draftId) {
  const { drafts, residentNumbers } = getState(session);
  return joinDraft(drafts[draftId], residentNumbers[draftId]);
}

/** Reads the resident numbers into memory. Returns false if either part is unreadable. */
export async function openLocalDraft(session, draftId) {
  const secureItem = await session.secureStore.getItem(getSecureKey(draftId)).catch(() => null);
  if (!secureItem || !getState(session).drafts[draftId]) return false;
  getState(session).setResidentNumbers(draftId, JSON.parse(secureItem).formData);
  return true;
}

/** Memory and the file change synchronously. The promise is that of the secure store's write. */
export async function writeLocalDraft(session, draft) {
  const { residentNumbers, otherFields } = splitResidentNumbers(draft.formData);
  const state = getState(session);
  state.setDraft({ ...draft, formData: otherFields, storedAtMs: Date.now() });

  if (JSON.stringify(residentNumbers) === JSON.stringify(state.residentNumbers[draft.id])) return;
  state.setResidentNumbers(draft.id, residentNumbers);
  await session.secureStore.setItem(
    getSecureKey(draft.id),
    JSON.stringify({ formData: residentNumbers }),
  );
}

export async function removeLocalDraft(session, draftId) {
  await session.secureStore.removeItem(getSecureKey(draftId));
  getState(session).removeDraft(draftId);
}
