import { Root } from '@rn-primitives/switch';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classes } from './classes';

export interface SwitchProps {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
  disabled?: boolean;
}

export function Switch({ label, checked, onChange, disabled }: SwitchProps): ReactElement {
  return (
    <Root
      aria-label={label}
      checked={checked}
      onCheckedChange={onChange}
      disabled={disabled}
      className={classes('h-11 justify-center active:opacity-80', disabled && 'opacity-50')}
    >
      <View className={classes('w-12 rounded-full p-0.5', checked ? 'items-end bg-primary' : 'items-start bg-input')}>
        <View className="h-6 w-6 rounded-full bg-background" />
      </View>
    </Root>
  );
}
