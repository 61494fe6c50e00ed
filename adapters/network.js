import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  return {
    /** Calls `listener(isOnline)`. An unknown state counts as online, so that requests are sent. */
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
