import NetInfo from '@react-native-community/netinfo';

/**
 * @param {(isConnected: boolean) => void} listener
 * @returns {() => void} stops listening
 */
export function watchConnectivity(listener) {
  // By default netinfo polls a Google address. The app talks to its own server only.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
