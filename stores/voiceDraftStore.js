export const voiceDraftStore = {
  name: 'voiceDrafts',
  version: 1,
  initialState: { drafts: [] },
  createActions: (set, get) => ({
    addDraft: (draft) => set({ drafts: [...get().drafts, draft] }),

    /** Replaces the draft `draftId` with `buildDraft(draft)`. */
    updateDraft: (draftId, buildDraft) =>
      set({
        drafts: get().drafts.map((draft) => (draft.id === draftId ? buildDraft(draft) : draft)),
      }),

    removeDraft: (draftId) => set({ drafts: get().drafts.filter(({ id }) => id !== draftId) }),

    countUnsyncedItems: () => get().drafts.filter(hasRecordings).length,
  }),
};

export function hasRecordings(draft) {
  return Object.keys(draft.secondsByPart).length > 0;
}
