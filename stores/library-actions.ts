import { downloadAssets } from '~/lib/downloads/download-assets';
import { fetchDueFiles } from '~/lib/library/offline-files';
import { saveToLibrary } from '~/lib/library/save';
import { device } from '~/platform/device';
import { whenStored } from './runs';
import { useSettings } from './settings';

/** Starts the downloads that a saved item is due, if the settings allow any. */
export function startDueDownloads(id: string): void {
  // The item shows what is missing, and tries again when it is next opened.
  if (useSettings.getState().autoDownloadImages) fetchDueFiles(device, id).catch(() => undefined);
}

/** Saves a result and starts its downloads, if the settings ask for them. Resolves once its text is safe. */
export async function saveResult(id: string): Promise<void> {
  await whenStored(id);
  const downloadFiles = useSettings.getState().autoDownloadImages;
  await saveToLibrary(device, id, { downloadFiles });
  if (downloadFiles) startDueDownloads(id);
  // A saved item shows only a favicon that is on the device.
  else downloadAssets(device, id, { favicon: true }).catch(() => undefined);
}
