/** The family card that Home's shortcuts and the tabs apply to. */
export const selectionStore = {
  name: 'selection',
  version: 1,
  initialState: { cardId: null },
  createActions: (set) => ({ selectCard: (cardId) => set({ cardId }) }),
};
