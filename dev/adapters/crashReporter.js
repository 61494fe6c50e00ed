/** Logs each error instead of sending it. */
export function createPreviewCrashReporter() {
  return { reportError: (error) => console.warn('Crash report:', error) };
}
