import { finishDeletes, hideItems, restoreItems } from '~/lib/library/delete';
import { device } from '~/platform/device';
import { clearPictureCaches } from '~/platform/picture-cache';
import { showFailure } from '../ui/toasts';
import { offerUndo, type UndoOffer } from '../ui/undo-toast';

export async function deleteWithUndo(ids: string[], words: Pick<UndoOffer, 'title' | 'description'>): Promise<void> {
  await hideItems(device, ids);
  offerUndo({
    ...words,
    onUndo: () => restoreItems(device, ids).catch(showFailure),
    onExpire: () => finishDeletes(device, ids).catch(showFailure),
  });
  // At once, since the app may not live until the delete is final.
  await clearPictureCaches();
}
