import Layers from 'lucide-react-native/icons/layers';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { LibraryItem } from '~/lib/library/list-items';
import { formatCount } from '~/lib/text/format';
import { useIsOffline } from '~/platform/network';
import { saveAddressTask } from '~/stores/library-tasks';
import { ExportDialog } from '../bulk-export/export-dialog';
import { ActionMenu } from '../ui/action-menu';
import { Dialog } from '../ui/dialog';
import { addVersion } from '../versions/add-version';
import { VersionsDialog } from '../versions/versions-dialog';
import { asPages, deleteVersions, pageActions, type LibraryDialog, type OpenDialog, type Pages } from './page-actions';
import { RenameTagDialog } from './rename-tag-dialog';
import { TagsDialog } from './tags-dialog';

function MenuDialog({ item, open, onClose }: { item: LibraryItem; open: OpenDialog; onClose(): void }): ReactElement {
  const obstacle = useIsOffline() && 'Offline';
  const isExtracting = saveAddressTask.useProgress(item.finalUrl);
  return (
    <Dialog title={item.title} onClose={onClose}>
      <ActionMenu
        onClose={onClose}
        actions={[
          item.versionCount > 1 && { label: 'Versions', icon: Layers, run: () => open({ name: 'versions', item }) },
          isExtracting
            ? { label: 'Stop extracting', icon: Square, run: () => saveAddressTask.cancel(item.finalUrl) }
            : { label: 'Extract again', icon: RotateCw, obstacle, run: () => addVersion(item.finalUrl) },
          ...pageActions(asPages(item), open),
        ]}
      />
    </Dialog>
  );
}

function DeleteDialog({
  pages,
  allVersions,
  onClose,
}: {
  pages: Pages;
  allVersions: string[];
  onClose(): void;
}): ReactElement {
  const { ids, title } = pages;
  return (
    <Dialog
      title="Delete one version or all?"
      description={ids.length === 1 ? title : `Of these ${title}, any that has just one version goes either way.`}
      onClose={onClose}
    >
      <ActionMenu
        onClose={onClose}
        actions={[
          {
            label: ids.length === 1 ? 'Only the version shown' : 'Only the version shown of each',
            icon: Layers,
            destructive: true,
            run: () => deleteVersions(pages, ids, 'Version'),
          },
          {
            label: `All ${formatCount(allVersions.length, 'version')}`,
            icon: Trash,
            destructive: true,
            run: () => deleteVersions(pages, allVersions, 'Page'),
          },
        ]}
      />
    </Dialog>
  );
}

export interface LibraryDialogsProps {
  dialog: LibraryDialog;
  onChange(dialog: LibraryDialog | null): void;
}

export function LibraryDialogs({ dialog, onChange }: LibraryDialogsProps): ReactElement {
  const close = (): void => onChange(null);
  switch (dialog.name) {
    case 'menu':
      return <MenuDialog item={dialog.item} open={onChange} onClose={close} />;
    case 'versions':
      return <VersionsDialog address={dialog.item.finalUrl} onClose={close} />;
    case 'tags':
      return <TagsDialog {...dialog.pages} onClose={close} />;
    case 'export':
      return <ExportDialog ids={dialog.pages.ids} place="library" onClose={close} />;
    case 'delete':
      return <DeleteDialog {...dialog} onClose={close} />;
    case 'rename':
      return <RenameTagDialog {...dialog} onClose={close} />;
  }
}
