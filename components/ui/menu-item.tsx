import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import type { PressableProps } from 'react-native';
import { classes } from './classes';
import { Icon } from './icon';
import { GuardedPressable } from './press-guard';
import { Text } from './text';

export interface MenuItemProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  destructive?: boolean;
  trailing?: ReactNode;
}

/** One line of a dialog's list of actions or choices. */
export function MenuItem({ label, icon, destructive, trailing, className, ...props }: MenuItemProps): ReactElement {
  return (
    <GuardedPressable
      role="button"
      className={classes(
        'min-h-12 flex-row items-center gap-3 rounded-md px-2 py-1 active:bg-muted',
        props.disabled && 'opacity-50',
        className,
      )}
      {...props}
    >
      {icon ? <Icon as={icon} size={20} tone={destructive ? 'destructive' : 'muted-foreground'} /> : null}
      <Text className={classes('flex-1', destructive && 'text-destructive')}>{label}</Text>
      {trailing}
    </GuardedPressable>
  );
}
