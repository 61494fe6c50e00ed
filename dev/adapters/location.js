export function createPreviewLocation() {
  return {};
}
