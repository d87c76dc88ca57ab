import type { LucideIcon } from 'lucide-react-native';
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { useTheme } from '../theme/use-theme';
import { classes } from './classes';
import { Icon } from './icon';
import { Text } from './text';

export interface InputProps extends ComponentProps<typeof TextInput> {
  label: string;
  /** For a field whose icon and placeholder say what it is. The label is still spoken. */
  hideLabel?: boolean;
  icon?: LucideIcon;
  /** A button inside the field, at its end. */
  trailing?: ReactNode;
  error?: string | null;
}

export function Input({ label, hideLabel, icon, trailing, error, className, ...props }: InputProps): ReactElement {
  const { color } = useTheme();
  const [focused, setFocused] = useState(false);
  const border = error ? 'border-destructive' : focused ? 'border-primary' : 'border-input';
  return (
    <View className={classes('gap-2', className)}>
      {hideLabel ? null : <Text variant="label">{label}</Text>}
      <View className={classes('flex-row items-center gap-2 rounded-md border bg-background pl-3 pr-0.5', border)}>
        {icon ? <Icon as={icon} tone={focused ? 'primary' : 'muted-foreground'} /> : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={color('muted-foreground')}
          autoCapitalize="none"
          autoCorrect={false}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={classes(
            'min-w-0 flex-1 py-2 font-sans text-[16px] text-foreground web:outline-none web:placeholder:text-muted-foreground web:placeholder-shown:text-foreground',
            props.multiline ? 'max-h-40 min-h-24' : 'min-h-12',
          )}
          {...props}
          onFocus={(event) => {
            setFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            props.onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" aria-live="polite" className="text-sm text-destructive">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
