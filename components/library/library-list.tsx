import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { LibraryItem, LibraryView } from '~/lib/library/list';
import { CardList } from '../ui/list';
import { showFailure } from '../ui/toasts';
import { deleteWithUndo } from './delete-with-undo';
import type { OpenedItem } from './item-dialog';
import { LibraryRow } from './library-row';

export interface LibraryListProps {
  items: LibraryItem[];
  view: LibraryView;
  onOpen(opened: OpenedItem): void;
  onEndReached(): void;
}

export function LibraryList({ items, view, onOpen, onEndReached }: LibraryListProps): ReactElement {
  const list = useRef<FlashListRef<LibraryItem>>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [view.search, view.sort, view.domain]);

  function open(opened: OpenedItem): void {
    setSwipedId(null);
    onOpen(opened);
  }

  function remove(item: LibraryItem): void {
    setSwipedId(null);
    deleteWithUndo(item).catch(showFailure);
  }

  const renderRow = ({ item }: { item: LibraryItem }): ReactElement => (
    <LibraryRow
      item={item}
      swiped={item.id === swipedId}
      onSwipe={(swiped) => setSwipedId((before) => (swiped ? item.id : before === item.id ? null : before))}
      onMenu={() => open({ dialog: 'menu', item })}
      onTag={() => open({ dialog: 'tags', item })}
      onDelete={() => remove(item)}
    />
  );

  return (
    <CardList
      ref={list}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      onScrollBeginDrag={() => setSwipedId(null)}
    />
  );
}
