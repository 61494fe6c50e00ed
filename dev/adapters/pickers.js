export function createPreviewPickers() {
  return {};
}
