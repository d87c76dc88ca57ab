import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

const useOpenDialogs = create(() => 0);

export function useCountAsOpenDialog(): void {
  useEffect(() => {
    useOpenDialogs.setState((count) => count + 1);
    return () => useOpenDialogs.setState((count) => count - 1);
  }, []);
}

export function useHasOpenDialog(): boolean {
  return useOpenDialogs((count) => count > 0);
}

/** Keeps screen readers off the screens while a dialog is open. `aria-modal` hides only siblings, and only on iOS. */
export function BehindDialogs({ children }: PropsWithChildren): ReactElement {
  const isCovered = useHasOpenDialog();
  return (
    <View collapsable={false} aria-hidden={isCovered} className="flex-1">
      {children}
    </View>
  );
}
