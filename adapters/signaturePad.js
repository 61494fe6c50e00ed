export function createSignaturePad() {
  return {};
}
