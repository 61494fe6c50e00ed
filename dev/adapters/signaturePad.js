export function createPreviewSignaturePad() {
  return {};
}
