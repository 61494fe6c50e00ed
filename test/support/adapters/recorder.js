export function createMockRecorder() {
  return {};
}
