// What can be done with one row of the Library, or with all the selected ones.
import BookOpen from 'lucide-react-native/icons/book-open';
import CheckCheck from 'lucide-react-native/icons/check-check';
import FileOutput from 'lucide-react-native/icons/file-output';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import type { LibraryItem } from '~/lib/library/list-items';
import { markRead } from '~/lib/library/reading-state';
import { withOtherVersions } from '~/lib/library/versions';
import { device } from '~/platform/device';
import { runBulk } from '~/stores/library-tasks';
import type { Action } from '../ui/action-menu';
import { deleteWithUndo } from './delete-with-undo';

export interface Pages {
  /** Of the version that each row shows. */
  ids: string[];
  /** One page's title, or "12 pages". */
  title: string;
  read: boolean;
  onDeleted?(): void;
}

export type LibraryDialog =
  | { name: 'menu' | 'versions'; item: LibraryItem }
  | { name: 'tags' | 'export'; pages: Pages }
  | { name: 'delete'; pages: Pages; allVersions: string[] }
  | { name: 'rename'; tag: string; onRenamed(name: string): void };

export type OpenDialog = (dialog: LibraryDialog) => void;

export function asPages({ id, title, read }: LibraryItem): Pages {
  return { ids: [id], title, read };
}

/** `what` names that which goes of each page, for the toast. */
export async function deleteVersions(pages: Pages, versions: string[], what: 'Page' | 'Version'): Promise<void> {
  await deleteWithUndo(versions, {
    title: `${what}${pages.ids.length > 1 ? 's' : ''} deleted`,
    description: pages.title,
  });
  pages.onDeleted?.();
}

/** Asks first if any of them has several versions. */
export async function deletePages(pages: Pages, open: OpenDialog): Promise<void> {
  const allVersions = await withOtherVersions(device, pages.ids);
  if (allVersions.length > pages.ids.length) open({ name: 'delete', pages, allVersions });
  else await deleteVersions(pages, allVersions, 'Page');
}

function toggleRead({ ids, read }: Pages): Promise<void> {
  if (ids.length === 1) return markRead(device, ids, !read);
  return runBulk('library', 'Marking', (task) => markRead(device, ids, !read, task));
}

export function pageActions(pages: Pages, open: OpenDialog): Action[] {
  return [
    { label: 'Tag', icon: Tag, run: () => open({ name: 'tags', pages }) },
    {
      label: pages.read ? 'Mark unread' : 'Mark read',
      icon: pages.read ? BookOpen : CheckCheck,
      run: () => toggleRead(pages),
    },
    { label: 'Export', icon: FileOutput, run: () => open({ name: 'export', pages }) },
    { label: 'Delete', icon: Trash, destructive: true, run: () => deletePages(pages, open) },
  ];
}
