export function createMockLinking() {
  return {
    callPhone: jest.fn(async () => {}),
    openUrl: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
  };
}
