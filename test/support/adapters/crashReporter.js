export function createMockCrashReporter() {
  return { reportError: jest.fn() };
}
