export function createMockLocation() {
  return { getCurrentPoint: jest.fn(async () => ({ lat: 37.5, lng: 127.036 })) };
}
