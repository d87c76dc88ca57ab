import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '../ui/classes';
import { useIsCramped } from '../ui/use-text-room';

/** The row of buttons at the foot of the grid and of the detail. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const wraps = useIsCramped();
  return (
    <View
      className={classes(
        'flex-row items-center gap-2 border-t border-border bg-background px-4 py-2',
        wraps && 'flex-wrap',
      )}
    >
      {children}
    </View>
  );
}
