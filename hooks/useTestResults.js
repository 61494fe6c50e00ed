import { buildTestResult, sortNewestFirst } from '@naranhi/domain';
import { listTestResults } from '@/services/testResultService';
import { useSyncedCollection, useSyncedWrites } from './useSyncedCollection';

const RESOURCE = 'test-results';

/** `data` is the account's quick and detailed results, newest first. */
export function useTestResults() {
  const query = useSyncedCollection(RESOURCE, listTestResults);
  return { ...query, data: query.data && sortNewestFirst(query.data) };
}

/** `data` is undefined while the results load, and null if there is no such result. */
export function useTestResult(resultId) {
  const query = useTestResults();
  return { ...query, data: query.data && (query.data.find(({ id }) => id === resultId) ?? null) };
}

export function useTestResultWrites() {
  const { saveItem, deleteItem } = useSyncedWrites(RESOURCE);
  const saveResult = (resultId, submission) =>
    saveItem(resultId, submission, buildTestResult(submission));
  return {
    saveResult,
    assignCard: ({ id, kind, answers, hasDementia, createdAt }, cardId) =>
      saveResult(id, { cardId, kind, answers, hasDementia, createdAt }),
    deleteResult: deleteItem,
  };
}
