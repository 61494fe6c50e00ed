export function useTestResults() {
  return { data: [] };
}
