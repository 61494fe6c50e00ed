export function createMockPickers() {
  return {};
}
