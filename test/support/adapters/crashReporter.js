export function createMockCrashReporter() {
  return {};
}
