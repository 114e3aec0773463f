import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise poll a Google host to see whether the internet is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onReconnect(listener: () => void): () => void {
  let wasOffline = false;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null) return;
    if (isConnected && wasOffline) listener();
    wasOffline = !isConnected;
  });
}
