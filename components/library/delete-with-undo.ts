import { finishDelete, hideItem, restoreItem } from '~/lib/library/delete';
import { device } from '~/platform/device';
import { clearPictureCaches } from '~/platform/picture-cache';
import type { ListedPage } from '~/types/extraction';
import { showFailure } from '../ui/toasts';
import { offerUndo } from '../ui/undo-toast';

export async function deleteWithUndo({ id, title }: ListedPage): Promise<void> {
  await hideItem(device, id);
  offerUndo({
    title: 'Page deleted',
    description: title,
    onUndo: () => restoreItem(device, id).catch(showFailure),
    onExpire: () => finishDelete(device, id).catch(showFailure),
  });
  // At once, since the app may not live until the delete is final.
  await clearPictureCaches();
}
