export function createFakeFaxSender() {
  return {};
}
