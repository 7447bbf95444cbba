import NetInfo from '@react-native-community/netinfo';

// By default it polls a Google address. Tapoff talks to no host but its own.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back each time a lost connection returns. The result stops that. */
export function onReconnect(listener: () => void): () => void {
  let wasOffline = false;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && wasOffline) listener();
    wasOffline = isConnected === false;
  });
}
