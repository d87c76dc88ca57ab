import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Announcement } from './announcement';
import { classes } from './classes';
import { Icon } from './icon';
import { Text } from './text';
import { TONES, type Tone } from './tones';

export interface AlertProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  tone?: Tone;
  /** Buttons or progress, under the text. */
  children?: ReactNode;
  className?: string;
}

export function Alert({ icon, title, description, tone = 'neutral', children, className }: AlertProps): ReactElement {
  const { ground, token } = TONES[tone];
  return (
    <View role="alert" className={classes('flex-row gap-3 rounded-lg border p-3', ground, className)}>
      <View className="pt-px">
        <Icon as={icon} tone={token} />
      </View>
      <View className="flex-1 gap-1">
        <Text variant="label">{title}</Text>
        {description ? <Text variant="detail">{description}</Text> : null}
        {children ? <View className="gap-2 pt-1">{children}</View> : null}
      </View>
      <Announcement title={title} description={description} />
    </View>
  );
}
