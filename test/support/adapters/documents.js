export function createMockDocuments() {
  return {};
}
