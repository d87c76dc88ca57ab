import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Token } from '../theme/palette';
import { useLook } from '../theme/use-look';

export interface IconProps {
  as: LucideIcon;
  size?: number;
  tone?: Token;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ as: Glyph, size = 18, tone = 'foreground' }: IconProps): ReactElement {
  const { color } = useLook();
  return (
    <View aria-hidden>
      <Glyph size={size} color={color(tone)} />
    </View>
  );
}
