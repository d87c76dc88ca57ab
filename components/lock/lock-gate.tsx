import { BlurView } from 'expo-blur';
import { useEffect, useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { AppState, StyleSheet, View, type AppStateStatus } from 'react-native';
import { hideFromAppSwitcher } from '~/platform/app-switcher';
import { notePresence, useCover } from '~/stores/lock';
import { useSettings } from '~/stores/settings';
import { useTheme } from '../theme/use-theme';
import { IsSilenced } from '../ui/announcement';
import { showFailure } from '../ui/toasts';
import { LockScreen } from './lock-screen';
import { TopLayer } from './top-layer';

const SHOWN = { flex: 1 };
/** Still laid out, so that every screen keeps its place and what was typed into it. */
const HIDDEN = { flex: 1, opacity: 0, pointerEvents: 'none' } as const;

function followAppState(state: AppStateStatus): void {
  notePresence(state === 'inactive' || state === 'background' ? state : 'active');
}

/** Keeps its children out of sight while the app is locked or away. At launch they don't exist until it is unlocked. */
export function LockGate({ children }: PropsWithChildren): ReactElement {
  const { scheme } = useTheme();
  const isEnabled = useSettings((settings) => settings.lockEnabled);
  const cover = useCover();
  const isHidden = cover === 'lock' || cover === 'blank';
  const [hasOpened, setHasOpened] = useState(false);
  if (!hasOpened && !isHidden) setHasOpened(true);

  useEffect(() => void hideFromAppSwitcher(isEnabled).catch(showFailure), [isEnabled]);
  useEffect(() => {
    followAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', followAppState);
    return () => subscription.remove();
  }, []);

  return (
    <>
      <View collapsable={false} aria-hidden={isHidden} style={isHidden ? HIDDEN : SHOWN}>
        <IsSilenced value={isHidden}>{hasOpened ? children : null}</IsSilenced>
      </View>
      {cover === 'blur' ? <BlurView intensity={100} tint={scheme} style={StyleSheet.absoluteFill} /> : null}
      {isHidden ? <TopLayer>{cover === 'lock' ? <LockScreen /> : null}</TopLayer> : null}
    </>
  );
}

/** For what would otherwise be drawn over the cover, as toasts are on iOS. */
export function WhileUncovered({ children }: PropsWithChildren): ReactNode {
  return useCover() === 'none' ? children : null;
}
