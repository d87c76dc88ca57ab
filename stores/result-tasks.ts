// The tasks that a Result's sections start. The subject of each is the extraction's id.
import { appendPages } from '~/lib/article/append-pages';
import { Cancelled } from '~/lib/async/scope';
import { unlessAborted } from '~/lib/async/unless-aborted';
import { exportDocument, type ExportOptions } from '~/lib/export/export-document';
import { hasFindings } from '~/lib/export/report';
import type { ArchiveProgress } from '~/lib/images/archive';
import { measuredImages } from '~/lib/images/measured';
import { recordArticlePictures } from '~/lib/library/save';
import { checkLinks } from '~/lib/links/check-links';
import type { CheckTally } from '~/lib/links/check-page';
import { startWork } from '~/lib/pending/run';
import { device } from '~/platform/device';
import { isOffline } from '~/platform/network';
import type { ExtractionSummary } from '~/types/extraction';
import type { ImageItem } from '~/types/image';
import type { LinkItem } from '~/types/link';
import { saveOptions } from './library-actions';
import { whenStored } from './runs';
import { useSettings } from './settings';
import { defineTask, type TaskContext } from './tasks';

export type ExportProgress =
  { stage: 'loading' | 'measuring' | 'preparing' } | { stage: 'pictures'; done: number; total: number };

export const appendTask = defineTask<{ added: number }>();
export const imageExportTask = defineTask<ArchiveProgress>();
export const exportTask = defineTask<ExportProgress>();
export const linkCheckTask = defineTask<{ done: number; total: number }>();

/** Resolves to how many pages were added. A saved item gets their pictures, as it got those of its first. */
export function addRemainingPages(id: string): Promise<number> {
  return appendTask.run(id, { added: 0 }, async ({ signal, onProgress }) => {
    await unlessAborted(whenStored(id), signal);
    const { timeoutSec } = useSettings.getState();
    // Before, in case the app ends midway, and after, in case the item is saved meanwhile.
    await recordArticlePictures(device, id, saveOptions());
    try {
      return await appendPages(device, id, { timeoutSec, signal, onProgress: (added) => onProgress({ added }) });
    } finally {
      await recordArticlePictures(device, id, saveOptions());
      void startWork(device, id);
    }
  });
}

/** Runs an export of pictures once they have their final addresses and sizes. */
export function exportImages<Result>(
  { id }: ExtractionSummary,
  images: ImageItem[],
  write: (measured: ImageItem[], task: TaskContext<ArchiveProgress>) => Promise<Result>,
): Promise<Result> {
  const measuring = (done: number): ArchiveProgress => ({ stage: 'measuring', done, total: images.length });
  return imageExportTask.run(id, measuring(0), async (task) => {
    const onProgress = (done: number): void => task.onProgress(measuring(done));
    return write(await measuredImages(device, id, images, { signal: task.signal, onProgress }), task);
  });
}

/** Makes a file of an extraction's final result. */
export function makeDocument(
  id: string,
  choice: Pick<ExportOptions, 'format' | 'content'>,
): ReturnType<typeof exportDocument> {
  return exportTask.run(id, { stage: 'loading' }, async ({ signal, onProgress }) => {
    await unlessAborted(whenStored(id), signal);
    onProgress({ stage: hasFindings(choice.content) && device.live.get(id)?.details ? 'measuring' : 'preparing' });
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
