export function createMockNetwork() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline: (isOnline) => listeners.forEach((listener) => listener(isOnline)),
  };
}
