// The articles whose remaining pages are being added. That goes on while the user looks at something else.
import { create } from 'zustand';
import { appendPages } from '~/lib/article/append-pages';
import { offlineChoice } from '~/lib/downloads/assets';
import { downloadAssets, SAVE_BUDGET_BYTES } from '~/lib/downloads/download-assets';
import { readExtraction } from '~/lib/storage/extractions';
import { device } from '~/platform/device';
import { whenStored } from './runs';
import { useSettings } from './settings';

export interface Appending {
  added: number;
  cancel(): void;
}

export const useAppending = create<Record<string, Appending | undefined>>(() => ({}));

/** A saved item gets the pictures of its new pages, as it got those of its first. */
async function downloadNewPictures(id: string): Promise<void> {
  const extraction = await readExtraction(device, id);
  if (!extraction?.saved || !useSettings.getState().autoDownloadImages) return;
  const untried = extraction.images.filter((image) => image.inArticle && !image.downloadError);
  const { images } = offlineChoice({ ...extraction, images: untried });
  await downloadAssets(device, id, { images }, { budgetBytes: SAVE_BUDGET_BYTES });
}

/** Resolves to how many pages were added. */
export async function addRemainingPages(id: string): Promise<number> {
  const controller = new AbortController();
  const onProgress = (added: number): void => useAppending.setState({ [id]: { added, cancel } });
  const cancel = (): void => controller.abort();
  onProgress(0);
  try {
    await whenStored(id);
    const { timeoutSec } = useSettings.getState();
    return await appendPages(device, id, { timeoutSec, signal: controller.signal, onProgress });
  } finally {
    useAppending.setState({ [id]: undefined });
    // The item shows what is missing, and offers to try again.
    downloadNewPictures(id).catch(() => undefined);
  }
}
