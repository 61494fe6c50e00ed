export function createPreviewDocuments() {
  return {};
}
