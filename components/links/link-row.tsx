import type { LucideIcon } from 'lucide-react-native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Braces from 'lucide-react-native/icons/braces';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Hash from 'lucide-react-native/icons/hash';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { shownName } from '~/lib/links/tags';
import type { LinkItem } from '~/types/link';
import { CardButton } from '../ui/card';
import { classes } from '../ui/classes';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { AddressText } from './address-text';
import { LinkBadges } from './link-badges';

const ICONS: Record<LinkItem['type'], LucideIcon> = {
  web: Link,
  fragment: Hash,
  mailto: Mail,
  tel: Phone,
  javascript: Braces,
  other: CircleQuestionMark,
};

/** A recycled row mostly keeps its icon, which is costly to draw again. */
const RowIcon = memo(function RowIcon({ icon }: { icon: LucideIcon }): ReactElement {
  return (
    <View className="pt-0.5">
      <Icon as={icon} size={16} tone="muted-foreground" />
    </View>
  );
});

export interface LinkRowProps {
  link: LinkItem;
  pageUrl: string;
  onPress(link: LinkItem): void;
}

export const LinkRow = memo(function LinkRow({ link, pageUrl, onPress }: LinkRowProps): ReactElement {
  const leavesSite = link.type === 'web' && !link.internal;
  return (
    <CardButton
      testID="link-row"
      accessibilityHint={`${link.internal ? 'Internal' : 'External'} link. Shows what you can do with it`}
      className="grow flex-row gap-3"
      onPress={() => onPress(link)}
    >
      <RowIcon icon={leavesSite ? ArrowUpRight : ICONS[link.type]} />
      <View className="flex-1 gap-0.5">
        <Text
          variant="label"
          numberOfLines={2}
          className={classes('text-left', !link.text && 'font-normal text-muted-foreground')}
        >
          {shownName(link)}
        </Text>
        <AddressText link={link} />
        <LinkBadges link={link} pageUrl={pageUrl} />
      </View>
    </CardButton>
  );
});
