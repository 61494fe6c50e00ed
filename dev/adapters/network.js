/** Starts online, because `navigator.onLine` is false on a machine that has only loopback. */
export function createPreviewNetwork() {
  return {
    subscribe(listener) {
      const controller = new AbortController();
      addEventListener('online', () => listener(true), { signal: controller.signal });
      addEventListener('offline', () => listener(false), { signal: controller.signal });
      return () => controller.abort();
    },
  };
}
