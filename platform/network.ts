import { useNetworkState } from 'expo-network';

/** The state starts out unknown, and Android calls a working LAN unreachable, so only a plain "no" counts. */
export function useIsOffline(): boolean {
  return useNetworkState().isConnected === false;
}
