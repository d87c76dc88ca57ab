import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { LinkGroup } from '~/lib/links/select';
import { formatCount, formatNumber } from '~/lib/text/format';
import { Badge } from '../ui/badge';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

export interface GroupHeadingProps {
  group: LinkGroup;
  folded: boolean;
  onPress(): void;
}

export function GroupHeading({ group: { name, links }, folded, onPress }: GroupHeadingProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${formatCount(links.length, 'link')}`}
      aria-expanded={!folded}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-3 rounded-md px-3 active:bg-muted"
    >
      <Icon as={folded ? ChevronRight : ChevronDown} size={16} tone="muted-foreground" />
      <Text className="min-w-0 flex-1 text-sm font-semibold">{name}</Text>
      <Badge label={formatNumber(links.length)} />
    </Pressable>
  );
}
