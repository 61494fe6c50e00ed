export function createPreviewMap() {
  return {};
}
