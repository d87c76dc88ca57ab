import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { LibraryItem } from '~/lib/library/list';
import { ActionMenu } from '../ui/action-menu';
import { Dialog } from '../ui/dialog';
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

  return (
    <Dialog title={item.title} onClose={close}>
      <ActionMenu
        onClose={close}
        actions={[
          { label: 'Tag', icon: Tag, run: () => onChange({ dialog: 'tags', item }) },
          { label: 'Delete', icon: Trash, destructive: true, run: () => deleteWithUndo(item) },
        ]}
      />
    </Dialog>
  );
}
