import type { ReactElement, ReactNode } from 'react';
import { BottomBar } from '../ui/bottom-bar';

/** The row of buttons at the foot of the grid and of the detail. A button wraps whole before its words would break. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  return <BottomBar className="flex-row flex-wrap items-center gap-2 py-2">{children}</BottomBar>;
}
