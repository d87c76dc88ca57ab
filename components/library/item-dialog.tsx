import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { LibraryItem } from '~/lib/library/list';
import { Dialog } from '../ui/dialog';
import { MenuItem } from '../ui/menu-item';
import { showFailure } from '../ui/toasts';
import { deleteWithUndo } from './delete-with-undo';
import { TagsDialog } from './tags-dialog';

export interface OpenedItem {
  dialog: 'menu' | 'tags';
  item: LibraryItem;
}

export interface ItemDialogProps extends OpenedItem {
  onChange(opened: OpenedItem | null): void;
}

export function ItemDialog({ dialog, item, onChange }: ItemDialogProps): ReactElement {
  const close = (): void => onChange(null);
  if (dialog === 'tags') return <TagsDialog page={item} onClose={close} />;

  function remove(): void {
    close();
    deleteWithUndo(item.id).catch(showFailure);
  }

  return (
    <Dialog title={item.title} onClose={close}>
      <MenuItem label="Tag" icon={Tag} onPress={() => onChange({ dialog: 'tags', item })} />
      <MenuItem label="Delete" icon={Trash} destructive onPress={remove} />
    </Dialog>
  );
}
