export function createMockMap() {
  return {};
}
