export function useMatches() {
  return { data: [] };
}
