import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tagsOf } from '~/lib/links/tags';
import type { LinkItem } from '~/types/link';
import { Badge } from '../ui/badge';

export function LinkBadges({ link, pageUrl }: { link: LinkItem; pageUrl: string }): ReactElement | null {
  const tags = tagsOf(link, pageUrl);
  if (!tags.length) return null;
  return (
    <View className="flex-row flex-wrap gap-1 pt-1">
      {tags.map((tag, index) => (
        // By position, so that a recycled row keeps its views.
        <Badge key={index} {...tag} />
      ))}
    </View>
  );
}
