import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import type { LibraryItem } from '~/lib/library/list';
import { Dialog } from '../ui/dialog';
import { CardList } from '../ui/list';
import { MenuItem } from '../ui/menu-item';
import { showFailure } from '../ui/toasts';
import { deleteWithUndo } from './delete-with-undo';
import { LibraryRow } from './library-row';
import { TagsDialog } from './tags-dialog';

/** What is open, for the one item that the user is acting on. */
interface Opened {
  what: 'swipe' | 'menu' | 'tags';
  item: LibraryItem;
}

export function LibraryList({ items, onEndReached }: { items: LibraryItem[]; onEndReached(): void }): ReactElement {
  const [opened, setOpened] = useState<Opened | null>(null);
  const close = (): void => setOpened(null);
  const isSwiped = (state: Opened | null, { id }: LibraryItem): boolean =>
    state?.what === 'swipe' && state.item.id === id;

  function remove({ id }: LibraryItem): void {
    close();
    deleteWithUndo(id).catch(showFailure);
  }

  const renderRow = ({ item }: { item: LibraryItem }): ReactElement => (
    <LibraryRow
      item={item}
      swiped={isSwiped(opened, item)}
      onSwipe={(swiped) =>
        setOpened((state) => (swiped ? { what: 'swipe', item } : isSwiped(state, item) ? null : state))
      }
      onMenu={() => setOpened({ what: 'menu', item })}
      onTag={() => setOpened({ what: 'tags', item })}
      onDelete={() => remove(item)}
    />
  );

  return (
    <>
      <CardList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        onScrollBeginDrag={close}
      />
      {opened?.what === 'menu' ? (
        <Dialog title={opened.item.title} onClose={close}>
          <MenuItem label="Tag" icon={Tag} onPress={() => setOpened({ ...opened, what: 'tags' })} />
          <MenuItem label="Delete" icon={Trash} destructive onPress={() => remove(opened.item)} />
        </Dialog>
      ) : null}
      {opened?.what === 'tags' ? <TagsDialog page={opened.item} onClose={close} /> : null}
    </>
  );
}
