export function createMockLocation() {
  return {};
}
