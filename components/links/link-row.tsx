import { memo, type ReactElement } from 'react';
import { shownName } from '~/lib/links/tags';
import type { LinkItem } from '~/types/link';
import { CardButton } from '../ui/card';
import { classes } from '../ui/classes';
import { Text } from '../ui/text';
import { AddressText } from './address-text';
import { LinkBadges } from './link-badges';
import { LinkIcon } from './link-icon';

export interface LinkRowProps {
  link: LinkItem;
  pageUrl: string;
  onPress(link: LinkItem): void;
}

export const LinkRow = memo(function LinkRow({ link, pageUrl, onPress }: LinkRowProps): ReactElement {
  return (
    <CardButton
      testID="link-row"
      accessibilityHint={`${link.internal ? 'Internal' : 'External'} link. Shows what you can do with it`}
      className="grow gap-0.5 pl-10"
      onPress={() => onPress(link)}
    >
      <LinkIcon type={link.type} internal={link.internal} />
      <Text
        variant="label"
        numberOfLines={2}
        className={classes('text-left', !link.text && 'font-normal text-muted-foreground')}
      >
        {shownName(link)}
      </Text>
      <AddressText link={link} />
      <LinkBadges link={link} pageUrl={pageUrl} />
    </CardButton>
  );
});
