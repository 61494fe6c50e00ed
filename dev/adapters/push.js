export function createPreviewPush() {
  return {};
}
