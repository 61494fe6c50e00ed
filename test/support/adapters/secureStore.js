export function createMockSecureStore() {
  const items = new Map();
  return {
    items,
    getItem: jest.fn(async (key) => items.get(key) ?? null),
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}
