import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { LibraryView } from '~/lib/library/list';
import type { LibraryItem } from '~/lib/library/list-items';
import { CardList } from '../ui/list';
import { showFailure } from '../ui/toasts';
import type { IdSelection } from '../ui/use-selection';
import { LibraryRow } from './library-row';
import { asPages, deletePages, type OpenDialog } from './page-actions';

export interface LibraryListProps {
  items: LibraryItem[];
  view: LibraryView;
  selection: IdSelection;
  onOpen: OpenDialog;
  onEndReached(): void;
}

export function LibraryList({ items, view, selection, onOpen, onEndReached }: LibraryListProps): ReactElement {
  const list = useRef<FlashListRef<LibraryItem>>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const viewKey = JSON.stringify(view);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [viewKey]);

  const open: OpenDialog = (dialog) => {
    setSwipedId(null);
    onOpen(dialog);
  };

  function remove(item: LibraryItem): void {
    setSwipedId(null);
    deletePages(asPages(item), onOpen).catch(showFailure);
  }

  const renderRow = ({ item }: { item: LibraryItem }): ReactElement => (
    <LibraryRow
      item={item}
      swiped={item.id === swipedId && !selection.isActive}
      selected={selection.ids?.has(item.id)}
      onSwipe={(swiped) => setSwipedId((before) => (swiped ? item.id : before === item.id ? null : before))}
      onToggle={() => selection.toggle(item.id)}
      onMenu={() => open({ name: 'menu', item })}
      onTag={() => open({ name: 'tags', pages: asPages(item) })}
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
