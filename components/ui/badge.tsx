import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import { Icon } from './icon';
import { Text } from './text';
import { TONES, type Tone } from './tones';

const PILL = 'shrink-0 rounded-full border px-2 py-0.5';
const LABEL = 'text-xs font-semibold';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps): ReactElement {
  const { ground, text, token } = TONES[tone];
  if (!icon) return <Text className={classes(PILL, LABEL, ground, text, className)}>{label}</Text>;
  return (
    <View className={classes(PILL, 'flex-row items-center gap-1', ground, className)}>
      <Icon as={icon} size={12} tone={token} />
      <Text className={classes(LABEL, text)}>{label}</Text>
    </View>
  );
}
