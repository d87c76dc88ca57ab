import { getNetworkStateAsync, useNetworkState, type NetworkState } from 'expo-network';

/** The state starts out unknown, and Android calls a working LAN unreachable, so only a plain "no" counts. */
function meansOffline(state: NetworkState): boolean {
  return state.isConnected === false;
}

export function useIsOffline(): boolean {
  return meansOffline(useNetworkState());
}

export async function isOffline(): Promise<boolean> {
  return meansOffline(await getNetworkStateAsync());
}
