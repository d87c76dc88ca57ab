import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Token } from '../theme/palette';
import { useTheme } from '../theme/use-theme';

export interface IconProps {
  as: LucideIcon;
  size?: number;
  tone?: Token;
  className?: string;
}

/** Decoration only: the control or text beside it carries the meaning. Drawing one is costly, so it is memoised. */
export const Icon = memo(function Icon({
  as: Glyph,
  size = 18,
  tone = 'foreground',
  className,
}: IconProps): ReactElement {
  const { color } = useTheme();
  return (
    <View aria-hidden className={className}>
      <Glyph size={size} color={color(tone)} />
    </View>
  );
});
