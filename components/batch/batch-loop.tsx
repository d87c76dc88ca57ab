import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useIsOffline } from '~/platform/network';
import { batch } from '~/stores/batch';

/** iOS is also "inactive" under Face ID and the control centre, where pages go on loading. */
function followAppState(): void {
  if (AppState.currentState === 'background') void batch.pause();
  if (AppState.currentState === 'active') void batch.resume();
}

/** Mounted once at the root, since a run goes on whichever screen shows. */
export function BatchLoop(): null {
  const offline = useIsOffline();
  useEffect(() => batch.setOnline(!offline), [offline]);
  useEffect(() => {
    void batch.recover().then(followAppState);
    const subscription = AppState.addEventListener('change', followAppState);
    return () => subscription.remove();
  }, []);
  return null;
}
