import { Indicator, Root } from '@rn-primitives/progress';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classes } from './classes';

export interface ProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  className?: string;
}

export function Progress({ label, fraction, className }: ProgressProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <Root
      aria-label={label}
      value={percent}
      className={classes('h-1.5 overflow-hidden rounded-full bg-muted', className)}
    >
      <Indicator asChild>
        <View className="h-full rounded-full bg-primary web:transition-all" style={{ width: `${percent}%` }} />
      </Indicator>
    </Root>
  );
}
