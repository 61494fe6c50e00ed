import {
  EMPTY_SIGNATURES,
  FORM_STEPS,
  hasSameSignedContent,
  mergeFormData,
  splitResidentNumbers,
} from '@naranhi/domain';
import { randomUUID } from 'expo-crypto';
import { set } from 'react-hook-form';
import { useSession } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useSyncedWrites } from '@/hooks/useSyncedCollection';
import { getLocalDraft, getSecureKey, writeLocalDraft } from './localDrafts';

export function hasSignature({ signatures }) {
  return Object.values(signatures).some(Boolean);
}

/** Each write saves the draft on the device and queues it in the outbox. */
export function useDraftWrites() {
  const session = useSession();
  const { showError } = useToast();
  const { saveItem, deleteItem } = useSyncedWrites('applications');

  function saveDraft(draft) {
    const editedAt = new Date().toISOString();
    writeLocalDraft(session, { ...draft, editedAt }).catch(() =>
      showError({ code: 'draft_not_stored' }),
    );

    const { id, cardId, type, changeType, step, signatures, unconfirmedFileIds, createdAt } = draft;
    const { otherFields: formData } = splitResidentNumbers(draft.formData);
    saveItem(
      id,
      { cardId, type, changeType, step, formData, signatures, unconfirmedFileIds, editedAt },
      {
        status: 'draft',
        applicantName: formData.applicant.name,
        createdAt,
        updatedAt: editedAt,
        erasedAt: null,
      },
      getSecureKey(id),
    );
  }

  /** Returns the id of a new draft with `{ cardId, type, changeType, formData }`. */
  function createDraft(fields) {
    const id = randomUUID();
    const createdAt = new Date().toISOString();
    saveDraft({ ...fields, id, createdAt, step: FORM_STEPS[0], signatures: EMPTY_SIGNATURES });
    return id;
  }

  /** Changing what was signed removes the signatures. */
  function saveField(draftId, fieldName, value) {
    const draft = getLocalDraft(session, draftId);
    const newDraft = { ...draft, formData: mergeFormData(draft.formData) };
    set(newDraft.formData, fieldName, value);

    const revokesSignatures = hasSignature(draft) && !hasSameSignedContent(draft, newDraft);
    saveDraft({
      ...newDraft,
      ...(revokesSignatures && { signatures: EMPTY_SIGNATURES, wasSignatureRevoked: true }),
    });
  }

  function saveSignature(draftId, signer, dataUrl) {
    const draft = getLocalDraft(session, draftId);
    const signatures = { ...draft.signatures, [signer]: dataUrl };
    saveDraft({ ...draft, signatures, wasSignatureRevoked: false, wasErased: false });
  }

  function saveStep(draftId, step) {
    saveDraft({ ...getLocalDraft(session, draftId), step });
  }

  function saveUnconfirmedFileIds(draftId, unconfirmedFileIds) {
    saveDraft({ ...getLocalDraft(session, draftId), unconfirmedFileIds });
  }

  return {
    createDraft,
    saveField,
    saveSignature,
    saveStep,
    saveUnconfirmedFileIds,
    discardDraft: deleteItem,
  };
}
