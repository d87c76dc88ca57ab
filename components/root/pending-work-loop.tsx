import { useEffect } from 'react';
import { AppState } from 'react-native';
import { resumeWork, suspendWork } from '~/lib/pending/run';
import { device } from '~/platform/device';
import { isOffline, useIsOffline } from '~/platform/network';

/** The system cuts the transfers of an app in the background, which is no failure of their servers. */
async function followConnection(): Promise<void> {
  if ((await isOffline()) || AppState.currentState === 'background') suspendWork(device);
  else await resumeWork(device);
}

/** Mounted once at the root. It fetches the sizes and files that are still to come whenever the app is able to. */
export function PendingWorkLoop(): null {
  const offline = useIsOffline();
  useEffect(() => {
    const follow = (): void => void followConnection().catch(() => undefined);
    const subscription = AppState.addEventListener('change', (state) => state !== 'inactive' && follow());
    follow();
    return () => subscription.remove();
  }, [offline]);
  return null;
}
