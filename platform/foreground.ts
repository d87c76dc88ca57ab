import { useEffect } from 'react';
import { AppState } from 'react-native';
import { setInBackground } from '~/lib/async/foreground';

/** Stops the clock of all time limits while the app is in the background. */
export function useForegroundClock(): void {
  useEffect(() => {
    // Android may keep the JavaScript of an app that was closed, and mount its root again.
    if (AppState.currentState === 'active') setInBackground(false);
    const subscription = AppState.addEventListener('change', (state) => setInBackground(state === 'background'));
    return () => subscription.remove();
  }, []);
}
