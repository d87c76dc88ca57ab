import type { FlashListRef } from '@shopify/flash-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Link from 'lucide-react-native/icons/link';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { EVERY_LINK, selectLinks, type LinkView, type Side } from '~/lib/links/select';
import { describeUnreadFrames } from '~/lib/links/summaries';
import { useSectionView } from '~/stores/section-views';
import type { Extraction } from '~/types/extraction';
import type { LinkItem } from '~/types/link';
import type { SectionProps } from '../result/section';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { ScreenScroll } from '../ui/screen';
import { Segmented } from '../ui/segmented';
import { Text } from '../ui/text';
import { CheckProgress } from './check-progress';
import { LinkDialog } from './link-dialog';
import { LinkFilters } from './link-filters';
import { LinkList, type LinkListRow } from './link-list';
import { ListDialog } from './list-dialog';
import { useCatalogue } from './use-catalogue';

const SIDES = [
  { value: 'all', label: 'All' },
  { value: 'internal', label: 'Internal' },
  { value: 'external', label: 'External' },
] as const;

function PageLinks({ extraction }: { extraction: Extraction }): ReactElement {
  const { id, links, finalUrl, articleFound, unreadFrames } = extraction;
  const list = useRef<FlashListRef<LinkListRow>>(null);
  const catalogue = useCatalogue(links);
  const [view, setView] = useSectionView(id, 'links');
  /** The id of the link whose dialog is open, or `list` for the whole list's. */
  const [opened, setOpened] = useState<string | null>(null);
  const selection = useMemo(() => selectLinks(links, catalogue, view), [links, catalogue, view]);
  const isChecked = useMemo(() => links.some((link) => link.checkResult), [links]);
  const hasNameless = useMemo(() => links.some((link) => link.nameMissing), [links]);
  const openedLink = opened ? links.find((link) => link.id === opened) : undefined;

  const open = useCallback((target: Pick<LinkItem, 'id'>): void => {
    Keyboard.dismiss();
    setOpened(target.id);
  }, []);
  const close = (): void => setOpened(null);

  function changeView(change: Partial<LinkView>): void {
    setView({ ...view, ...change });
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const header = (
    <View className="gap-2">
      <LinkFilters
        view={view}
        selection={selection}
        hasArticle={articleFound}
        hasNameless={hasNameless}
        isChecked={isChecked}
        onChange={changeView}
      />
      {unreadFrames ? <Text variant="caption">{describeUnreadFrames(unreadFrames)}</Text> : null}
    </View>
  );
  const empty = (
    <EmptyState icon={SearchX} title="No links match">
      <Button
        label="Show all links"
        variant="outline"
        onPress={() => changeView({ ...EVERY_LINK, order: view.order })}
      />
    </EmptyState>
  );

  return (
    <View className="flex-1">
      <View className="gap-2 px-4 pb-1 pt-3">
        <View className="flex-row items-center gap-2">
          <Segmented<Side>
            label="Links to show"
            choices={SIDES.map((side) => ({ ...side, count: selection.sides[side.value] }))}
            value={view.side}
            onChange={(side) => changeView({ side })}
            className="flex-1"
          />
          <Button
            label="Copy, share or check these links"
            icon={Ellipsis}
            variant="outline"
            size="icon"
            disabled={!selection.links.length}
            onPress={() => open({ id: 'list' })}
          />
        </View>
        <CheckProgress extractionId={id} />
      </View>
      <LinkList ref={list} selection={selection} pageUrl={finalUrl} header={header} empty={empty} onPress={open} />
      {openedLink ? <LinkDialog link={openedLink} page={extraction} onClose={close} /> : null}
      {opened === 'list' ? <ListDialog selection={selection} page={extraction} onClose={close} /> : null}
    </View>
  );
}

export function LinksSection({ extraction }: SectionProps): ReactElement {
  const { id, links, unreadFrames } = extraction;
  if (links.length) return <PageLinks key={id} extraction={extraction} />;
  const description = unreadFrames ? describeUnreadFrames(unreadFrames) : 'This page does not link anywhere.';
  return (
    <ScreenScroll>
      <EmptyState icon={Link} title="No links" description={description} />
    </ScreenScroll>
  );
}
