// The downloads that are running, by extraction, whoever started them.
import type { AssetChoice } from '~/lib/downloads/assets';
import { downloadAssets, type DownloadAssetsOptions, type DownloadSummary } from '~/lib/downloads/download-assets';
import { cancelDownloads, onDownloadProgress, type DownloadProgress } from '~/lib/downloads/jobs';
import { saveToLibrary } from '~/lib/library/save';
import { device } from '~/platform/device';
import type { ExtractionSummary } from '~/types/extraction';
import { whenStored } from './runs';
import { defineTask } from './tasks';

export const downloadTask = defineTask<DownloadProgress>();

onDownloadProgress(device, (id, progress) => downloadTask.track(id, progress, () => stopDownloads(id)));

/** Downloads files of a result, which is saved first if it isn't yet. Rejects with `Cancelled` if it is stopped. */
export async function startDownloads(
  { id, saved }: Pick<ExtractionSummary, 'id' | 'saved'>,
  which: AssetChoice | 'offline',
  options?: DownloadAssetsOptions,
): Promise<DownloadSummary> {
  if (!saved) {
    await whenStored(id);
    await saveToLibrary(device, id, { downloadFiles: false });
  }
  return downloadAssets(device, id, which, options);
}

/** Stops one extraction's downloads, or all. Resolves once they write no more. */
export function stopDownloads(id?: string): Promise<void> {
  return cancelDownloads(device, id);
}
