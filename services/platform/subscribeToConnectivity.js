import NetInfo from '@react-native-community/netinfo';

// The default reachability probe requests a third party's URL.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports the current connectivity and each change. An unknown state counts as online. */
export function subscribeToConnectivity(listener) {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
