export function createPickers() {
  return {};
}
