import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeFace, describeOrigin } from '~/lib/fonts/families';
import type { FontItem } from '~/types/details';
import { Badge, type BadgeProps } from '../ui/badge';
import { CardButton } from '../ui/card';
import { Text } from '../ui/text';

function badgeOf({ used, failed }: FontItem): BadgeProps | null {
  if (failed) return { label: 'Did not load', tone: 'destructive' };
  if (used === null) return null;
  return used ? { label: 'Used', tone: 'success' } : { label: 'Unused', tone: 'warning' };
}

export function FaceRow({ font, onPress }: { font: FontItem; onPress(): void }): ReactElement {
  const badge = badgeOf(font);
  return (
    <CardButton
      aria-label={[font.family, describeFace(font), font.format, badge?.label].filter(Boolean).join(', ')}
      accessibilityHint={font.sourceUrl ? 'Fetches the font, and shows its size and a specimen' : undefined}
      className="mt-2 gap-1"
      onPress={onPress}
    >
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant="label" className="shrink grow">
          {describeFace(font)}
        </Text>
        {font.format ? <Badge label={font.format} /> : null}
        {badge ? <Badge {...badge} /> : null}
      </View>
      <Text variant="caption" numberOfLines={2}>
        {describeOrigin(font)}
      </Text>
    </CardButton>
  );
}
