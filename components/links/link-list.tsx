import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement, type Ref } from 'react';
import type { LinkGroup, LinkSelection } from '~/lib/links/select';
import type { LinkItem } from '~/types/link';
import { CardList, useCardColumns } from '../ui/list';
import { GroupHeading } from './group-heading';
import { LinkRow } from './link-row';

/** What phones use. The web's default is twice that, and drawing rows is most of what a change of filter costs. */
const DRAW_DISTANCE = 250;

export type LinkListRow = LinkItem | LinkGroup;

export interface LinkListProps {
  selection: LinkSelection;
  pageUrl: string;
  header: ReactElement;
  empty: ReactElement;
  onPress(link: LinkItem): void;
  ref: Ref<FlashListRef<LinkListRow>>;
}

function isGroup(row: LinkListRow): row is LinkGroup {
  return 'links' in row;
}

export function LinkList({ selection, pageUrl, header, empty, onPress, ref }: LinkListProps): ReactElement {
  const columns = useCardColumns();
  const [folded, setFolded] = useState<Record<string, boolean>>({});
  const rows = useMemo(
    (): LinkListRow[] =>
      selection.groups?.flatMap((group) => (folded[group.name] === true ? [group] : [group, ...group.links])) ??
      selection.links,
    [selection, folded],
  );

  const renderRow = useCallback(
    ({ item }: { item: LinkListRow }): ReactElement => {
      if (!isGroup(item)) return <LinkRow link={item} pageUrl={pageUrl} onPress={onPress} />;
      const isFolded = folded[item.name] === true;
      const toggle = (): void => setFolded({ ...folded, [item.name]: !isFolded });
      return <GroupHeading group={item} folded={isFolded} onPress={toggle} />;
    },
    [pageUrl, onPress, folded],
  );

  return (
    <CardList
      ref={ref}
      data={rows}
      drawDistance={DRAW_DISTANCE}
      renderItem={renderRow}
      keyExtractor={(row) => (isGroup(row) ? row.name : row.id)}
      getItemType={(row) => (isGroup(row) ? 'group' : 'link')}
      overrideItemLayout={(layout, row) => void (layout.span = isGroup(row) ? columns : 1)}
      contentContainerStyle={{ paddingHorizontal: 12, paddingTop: 0, paddingBottom: 12 }}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
    />
  );
}
