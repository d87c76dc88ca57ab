import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { create } from 'zustand';
import { classes } from './classes';
import { useIsInFront } from './use-is-in-front';

/** Counted until a bar has been measured. */
const USUAL_HEIGHT = 61;

/** The height of all the bars at the foot of the screen in front. Toasts show above them. */
export const useBottomBarsHeight = create(() => 0);

export function useCountAsBottomBar(height: number): void {
  const shown = useIsInFront() ? height : 0;
  useEffect(() => {
    useBottomBarsHeight.setState((total) => total + shown);
    return () => useBottomBarsHeight.setState((total) => total - shown);
  }, [shown]);
}

/** A bar of controls at the foot of a screen, which no toast covers. */
export function BottomBar({ className, ...props }: ViewProps): ReactElement {
  const [height, setHeight] = useState(USUAL_HEIGHT);
  useCountAsBottomBar(height);
  return (
    <View
      className={classes('border-t border-border bg-background px-4', className)}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      {...props}
    />
  );
}

/** One row of controls, no wider than a column of text. */
export function BarRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View
      role="toolbar"
      aria-label={label}
      className="w-full max-w-[700px] flex-row flex-wrap items-center justify-between self-center p-1.5"
    >
      {children}
    </View>
  );
}
