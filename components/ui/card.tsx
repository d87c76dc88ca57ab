import type { ReactElement } from 'react';
import { View, type PressableProps, type ViewProps } from 'react-native';
import { classes } from './classes';
import { GuardedPressable } from './press-guard';

const SURFACE = 'rounded-xl border border-border bg-card p-4 shadow-sm shadow-black/5';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={classes(SURFACE, className)} {...props} />;
}

/** A card that is one button, as the rows of a list are. */
export function CardButton({ className, ...props }: PressableProps): ReactElement {
  return (
    <GuardedPressable
      role="button"
      className={classes(SURFACE, 'min-h-11 p-3 active:bg-muted', className)}
      {...props}
    />
  );
}
