export function createMockSignaturePad() {
  return {};
}
