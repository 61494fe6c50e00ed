export function createPreviewRecorder() {
  return {};
}
