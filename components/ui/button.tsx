import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';
import type { Token } from '../theme/palette';
import { useTheme } from '../theme/use-theme';
import { classes } from './classes';
import { Icon } from './icon';
import { GuardedPressable } from './press-guard';
import { Text } from './text';

const buttonStyles = cva('flex-row items-center justify-center gap-2 rounded-md', {
  variants: {
    variant: {
      primary: 'bg-primary active:opacity-80',
      destructive: 'bg-destructive active:opacity-80',
      secondary: 'bg-muted active:opacity-70',
      outline: 'border border-border bg-card active:bg-muted',
      ghost: 'active:bg-muted',
    },
    size: { regular: 'min-h-12 px-5 py-2', small: 'min-h-11 px-3 py-1', icon: 'h-11 w-11' },
  },
});

const TONES = {
  primary: 'primary-foreground',
  destructive: 'destructive-foreground',
  secondary: 'foreground',
  outline: 'foreground',
  ghost: 'foreground',
} satisfies Record<string, Token>;

export interface ButtonProps extends Omit<PressableProps, 'children'> {
  /** With size `icon`, it is only spoken. */
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof TONES;
  size?: 'regular' | 'small' | 'icon';
  /** Shows a spinner, and takes no presses. */
  busy?: boolean;
  /** Takes every tap of a quick series, as a stepper or a toggle must. Otherwise a double tap is one press. */
  repeats?: boolean;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, icon, variant = 'primary', size = 'regular', busy, repeats, disabled, className, ...rest } = props;
  const tone = TONES[variant];
  const color = useTheme().color(tone);
  const Control = repeats ? Pressable : GuardedPressable;
  return (
    <Control
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={classes(buttonStyles({ variant, size }), disabled && 'opacity-50', className)}
      {...rest}
    >
      {busy ? <ActivityIndicator aria-hidden size="small" color={color} /> : null}
      {icon && !busy ? <Icon as={icon} tone={tone} size={size === 'small' ? 16 : 20} /> : null}
      {size === 'icon' ? null : (
        <Text className={classes('shrink text-center font-medium', size === 'small' && 'text-sm')} style={{ color }}>
          {label}
        </Text>
      )}
    </Control>
  );
}
