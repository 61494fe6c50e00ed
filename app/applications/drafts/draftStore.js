function omitKey(record, omittedKey) {
  const { [omittedKey]: _omittedValue, ...otherEntries } = record;
  return otherEntries;
}

/**
 * The device's copies of drafts, by id. Only the keys of `initialState` are written to a file, so
 * `residentNumbers`, the loaded values of the secure store, stays in memory.
 */
export const draftStore = {
  name: 'drafts',
  version: 1,
  initialState: { drafts: {} },
  createActions: (set) => ({
    residentNumbers: {},

    setDraft: (draft) => set(({ drafts }) => ({ drafts: { ...drafts, [draft.id]: draft } })),

    setResidentNumbers: (draftId, numbers) =>
      set(({ residentNumbers }) => ({
        residentNumbers: { ...residentNumbers, [draftId]: numbers },
      })),

    removeDraft: (draftId) =>
      set(({ drafts, residentNumbers }) => ({
        drafts: omitKey(drafts, draftId),
        residentNumbers: omitKey(residentNumbers, draftId),
      })),
  }),
};
