import { cva, type VariantProps } from 'class-variance-authority';
import type { ComponentProps, ReactElement } from 'react';
import { Text as NativeText, type TextStyle } from 'react-native';
import { classes } from './classes';

const textStyles = cva('font-sans text-foreground web:min-w-0', {
  variants: {
    variant: {
      body: 'text-base',
      title: 'text-2xl font-bold tracking-tight',
      heading: 'text-lg font-semibold',
      label: 'text-sm font-medium',
      detail: 'text-sm text-muted-foreground',
      caption: 'text-xs text-muted-foreground',
      code: 'font-mono text-[13px] leading-5',
    },
  },
  defaultVariants: { variant: 'body' },
});

/** Code must show `!=` and `<!--` as they are written. */
export const NO_LIGATURES: TextStyle = { fontVariant: ['no-contextual', 'no-common-ligatures'] };

export type TextProps = ComponentProps<typeof NativeText> & VariantProps<typeof textStyles>;

export function Text({ variant, className, style, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      className={classes(textStyles({ variant }), className)}
      style={variant === 'code' ? [NO_LIGATURES, style] : style}
      {...props}
    />
  );
}
