import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** The row of buttons at the foot of the grid and of the detail. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row items-center gap-2 border-t border-border bg-background px-4 py-2">{children}</View>;
}
