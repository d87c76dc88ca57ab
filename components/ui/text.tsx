import { cva, type VariantProps } from 'class-variance-authority';
import { Children, type ComponentProps, type ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { Announcement } from './announcement';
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

export type TextProps = ComponentProps<typeof NativeText> & VariantProps<typeof textStyles>;

export function Text({ variant, className, ...props }: TextProps): ReactElement {
  const text = (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      className={classes(textStyles({ variant }), className)}
      {...props}
    />
  );
  if (!props['aria-live'] && props.role !== 'alert') return text;
  return (
    <>
      {text}
      <Announcement title={Children.toArray(props.children).join('')} />
    </>
  );
}
