export function createPreviewCrashReporter() {
  return {};
}
