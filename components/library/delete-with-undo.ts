import { toast } from 'sonner-native';
import { finishDelete, hideItem, restoreItem } from '~/lib/library/delete';
import { device } from '~/platform/device';
import { clearPictureCaches } from '~/platform/picture-cache';
import { showFailure } from '../ui/toasts';

const UNDO_MS = 5000;

/** The wait is timed here and not by the toast, which a swipe or a newer toast can end early. */
export async function deleteWithUndo(id: string): Promise<void> {
  await hideItem(device, id);
  const timer = setTimeout(() => {
    toast.dismiss(toastId);
    finishDelete(device, id).catch(showFailure);
  }, UNDO_MS);

  function undo(): void {
    clearTimeout(timer);
    toast.dismiss(toastId);
    restoreItem(device, id).catch(showFailure);
  }

  const toastId = toast.success('Page deleted', { duration: UNDO_MS, action: { label: 'Undo', onClick: undo } });
  // At once, since the app may not live until the delete is final.
  await clearPictureCaches();
}
