import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Calls `listener(isOnline)`. An unknown state counts as online, so that requests are sent. */
function subscribe(listener) {
  const unsubscribe = NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  // iOS does not report a change that occurred while the app was in the background.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') NetInfo.refresh();
  });
  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}

export function createNetwork() {
  // By default, NetInfo polls a Google server for `isInternetReachable`, which the app ignores.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return { subscribe };
}
