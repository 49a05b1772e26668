import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// By default NetInfo asks a foreign host whether the internet can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back whenever the server may have come within reach: a network, or the app in front. */
export function onChanceToConnect(listener: () => void): () => void {
  let wasConnected = true;
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && !wasConnected) listener();
    wasConnected = !!isConnected;
  });
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => {
    stopNetwork();
    foreground.remove();
  };
}
