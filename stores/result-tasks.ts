// The tasks that a Result's sections start. The subject of each is the extraction's id.
import { appendPages } from '~/lib/article/append-pages';
import { Cancelled } from '~/lib/async/scope';
import { offlineChoice } from '~/lib/downloads/assets';
import { downloadAssets, SAVE_BUDGET_BYTES } from '~/lib/downloads/download-assets';
import { exportDocument, type ExportOptions } from '~/lib/export/export-document';
import { archiveImages, type ArchiveProgress } from '~/lib/images/archive';
import { checkLinks, type CheckTally } from '~/lib/links/check-links';
import { readExtraction } from '~/lib/storage/extractions';
import { device } from '~/platform/device';
import { isOffline } from '~/platform/network';
import type { ExtractionSummary } from '~/types/extraction';
import type { ImageItem } from '~/types/image';
import type { LinkItem } from '~/types/link';
import { whenStored } from './runs';
import { useSettings } from './settings';
import { defineTask } from './tasks';

export type ExportProgress = { stage: 'loading' | 'preparing' } | { stage: 'pictures'; done: number; total: number };

export const appendTask = defineTask<{ added: number }>();
export const archiveTask = defineTask<ArchiveProgress>();
export const exportTask = defineTask<ExportProgress>();
export const linkCheckTask = defineTask<{ done: number; total: number }>();

/** A saved item gets the pictures of its new pages, as it got those of its first. */
async function downloadNewPictures(id: string): Promise<void> {
  const extraction = await readExtraction(device, id);
  if (!extraction?.saved || !useSettings.getState().autoDownloadImages) return;
  const untried = extraction.images.filter((image) => image.inArticle && !image.downloadError);
  const { images } = offlineChoice({ ...extraction, images: untried });
  await downloadAssets(device, id, { images }, { budgetBytes: SAVE_BUDGET_BYTES });
}

/** Resolves to how many pages were added. */
export function addRemainingPages(id: string): Promise<number> {
  return appendTask.run(id, { added: 0 }, async ({ signal, onProgress }) => {
    await whenStored(id);
    const { timeoutSec } = useSettings.getState();
    try {
      return await appendPages(device, id, { timeoutSec, signal, onProgress: (added) => onProgress({ added }) });
    } finally {
      // The item shows what is missing, and offers to try again.
      downloadNewPictures(id).catch(() => undefined);
    }
  });
}

export function makeArchive(page: ExtractionSummary, images: ImageItem[]): ReturnType<typeof archiveImages> {
  return archiveTask.run(page.id, { stage: 'collecting', done: 0, total: images.length }, (task) =>
    archiveImages(device, page, images, task),
  );
}

/** Makes a file of an extraction's final result. */
export function makeDocument(
  id: string,
  choice: Pick<ExportOptions, 'format' | 'content'>,
): ReturnType<typeof exportDocument> {
  return exportTask.run(id, { stage: 'loading' }, async ({ signal, onProgress }) => {
    await whenStored(id);
    onProgress({ stage: 'preparing' });
    const file = await exportDocument(device, id, {
      ...choice,
      signal,
      onProgress: (done, total) => onProgress({ stage: 'pictures', done, total }),
    });
    if (signal.aborted) throw new Cancelled();
    return file;
  });
}

export function runLinkCheck(page: ExtractionSummary, links: LinkItem[]): Promise<CheckTally> {
  const total = links.length;
  const timeoutMs = useSettings.getState().timeoutSec * 1000;
  return linkCheckTask.run(page.id, { done: 0, total }, ({ signal, onProgress }) =>
    checkLinks(device, page, links, {
      timeoutMs,
      signal,
      isOffline,
      onProgress: (done) => onProgress({ done, total }),
    }),
  );
}
