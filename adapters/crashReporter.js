export function createCrashReporter() {
  return {};
}
