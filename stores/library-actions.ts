import { recordSyncedFiles, saveToLibrary, type SaveOptions } from '~/lib/library/save';
import { startWork } from '~/lib/pending/run';
import { device } from '~/platform/device';
import { whenStored } from './runs';
import { useSettings } from './settings';

export function saveOptions(): SaveOptions {
  return { downloadFiles: useSettings.getState().autoDownloadImages };
}

/** Saves a result and starts its downloads. Resolves once its text is safe. */
export async function saveResult(id: string, options: SaveOptions = saveOptions()): Promise<void> {
  await whenStored(id);
  await saveToLibrary(device, id, options);
  void startWork(device, id);
}

/** An item that is opened gets what it still lacks ahead of the others. For one that came by sync, that is its files. */
export async function completeItem(id: string): Promise<void> {
  if (saveOptions().downloadFiles) await recordSyncedFiles(device, id);
  await startWork(device, id);
}
