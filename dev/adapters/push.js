function createListenerSet() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent: (event) => listeners.forEach((listener) => listener(event)),
  };
}

/**
 * A phone that delivers pushes on demand. `initialState` holds `permission`, and the
 * `launchNotification` that started the app.
 */
export function createPreviewPush(initialState = globalThis.previewPushState) {
  const state = { permission: 'granted', ...initialState };
  const device = { platform: 'android', token: `preview-${Date.now()}` };
  const [devices, arrivals, opens] = Array.from({ length: 3 }, createListenerSet);

  return {
    state,
    rotateDevice: devices.emitEvent,
    receiveNotification: arrivals.emitEvent,
    openNotification: opens.emitEvent,

    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'requestable') state.permission = 'granted';
      return state.permission;
    },
    createChannel: async () => {},
    getDevice: async () => device,
    subscribeToDevice: devices.subscribe,
    subscribeToArrivals: arrivals.subscribe,
    subscribeToOpens(listener) {
      if (state.launchNotification) listener(state.launchNotification);
      state.launchNotification = null;
      return opens.subscribe(listener);
    },
    unregister: async () => {},
  };
}
