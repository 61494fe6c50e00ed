export function useApplications() {
  return { data: [] };
}
