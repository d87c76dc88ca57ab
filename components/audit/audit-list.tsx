import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useContext, useRef, useState, type ReactElement } from 'react';
import { ListScrollContext, type ScrollListener } from '../ui/header-fold';
import { CardList } from '../ui/list';

export interface AuditListProps {
  header: ReactElement;
  cards: ReactElement[];
  /** The key of the card at which it opens. */
  openAt: string | null;
}

export function AuditList({ header, cards, openAt }: AuditListProps): ReactElement {
  const list = useRef<FlashListRef<ReactElement>>(null);
  const [start] = useState(() => cards.findIndex(({ key }) => key === openAt));
  const reportScroll = useContext(ListScrollContext);
  // Counted from that card, so that opening there doesn't fold the tabs away.
  const reportFromStart = useCallback<ScrollListener>(
    (offset, range) => reportScroll?.(offset - (start > 0 ? (list.current?.getLayout(start)?.y ?? offset) : 0), range),
    [reportScroll, start],
  );
  return (
    <ListScrollContext value={reportFromStart}>
      <CardList
        ref={list}
        data={cards}
        initialScrollIndex={start > 0 ? start : undefined}
        keyExtractor={({ key }) => key ?? ''}
        renderItem={({ item }) => item}
        ListHeaderComponent={header}
      />
    </ListScrollContext>
  );
}
