export function isSameTest(first, second) {
  return first.kind === second.kind && first.cardId === second.cardId;
}

/** The unfinished tests as `{ kind, cardId, answers }`, at most one per kind and card. */
export const testProgressStore = {
  name: 'testProgress',
  version: 1,
  initialState: { tests: [] },
  createActions: (set, get) => {
    const listOtherTests = (testKey) => get().tests.filter((test) => !isSameTest(test, testKey));

    return {
      /** `testKey` is `{ kind, cardId }`. The test moves to the front of `tests`. */
      saveAnswer(testKey, questionId, value) {
        const previousTest = get().tests.find((test) => isSameTest(test, testKey));
        const answers = { ...previousTest?.answers, [questionId]: value };
        set({ tests: [{ ...testKey, answers }, ...listOtherTests(testKey)] });
      },
      removeTest: (testKey) => set({ tests: listOtherTests(testKey) }),
      countUnsyncedItems: () => get().tests.length,
    };
  },
};
