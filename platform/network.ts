import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Android calls a working LAN unreachable, so only a plain "no" counts. */
function meansOffline(state: NetworkState): boolean {
  return state.isConnected === false;
}

export async function isOffline(): Promise<boolean> {
  return meansOffline(await getNetworkStateAsync());
}

export function useIsOffline(): boolean {
  const [offline, setOffline] = useState(false);
  useEffect(() => {
    const ask = (): void => void isOffline().then(setOffline, () => setOffline(false));
    const subscriptions = [
      addNetworkStateListener((state) => setOffline(meansOffline(state))),
      // Android tells an app in the background that it is offline, and sends no event when that ends.
      AppState.addEventListener('change', (state) => state === 'active' && ask()),
    ];
    ask();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return offline;
}
