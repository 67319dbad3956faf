import NetInfo from '@react-native-community/netinfo';

/** Reports whether the device has any network, now and at each change. Answers with the way to stop. */
export function watchNetwork(serverUrl: string, onChange: (connected: boolean) => void): () => void {
  // NetInfo would probe a third party. Our own requests say whether the server can be reached.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
