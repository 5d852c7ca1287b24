import { addEventListener, configure } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Device, Unsubscribe } from './device';

export function watchNetwork(serverUrl: string): Device['onNetworkChange'] {
  // Left alone, NetInfo probes a Google address on iOS.
  configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
  });
  return (listener) => addEventListener((state) => listener(state.isConnected !== false));
}

export function onForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
