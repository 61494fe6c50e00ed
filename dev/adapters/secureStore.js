export function createPreviewSecureStore() {
  return {
    getItem: async (key) => localStorage.getItem(`secure:${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`secure:${key}`),
  };
}
