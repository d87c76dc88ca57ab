import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import { Icon } from './icon';
import { Text } from './text';
import { TONES, type Tone } from './tones';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps): ReactElement {
  const { ground, text, token } = TONES[tone];
  return (
    <View className={classes('flex-row items-center gap-1 rounded-full border px-2 py-0.5', ground, className)}>
      {icon ? <Icon as={icon} size={12} tone={token} /> : null}
      <Text className={classes('text-xs font-semibold', text)}>{label}</Text>
    </View>
  );
}
