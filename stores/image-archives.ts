// The ZIP files of pictures that are being made, by extraction. They outlast the section that asked for them.
import { create } from 'zustand';
import { archiveImages, type ArchiveProgress } from '~/lib/images/archive';
import { device } from '~/platform/device';
import type { ExtractionSummary } from '~/types/extraction';
import type { ImageItem } from '~/types/image';

export const useImageArchives = create<Record<string, (ArchiveProgress & { cancel(): void }) | undefined>>(() => ({}));

export async function startArchive(page: ExtractionSummary, images: ImageItem[]): ReturnType<typeof archiveImages> {
  const controller = new AbortController();
  const onProgress = (progress: ArchiveProgress): void =>
    useImageArchives.setState({ [page.id]: { ...progress, cancel: () => controller.abort() } });
  onProgress({ stage: 'collecting', done: 0, total: images.length });
  try {
    return await archiveImages(device, page, images, { signal: controller.signal, onProgress });
  } finally {
    useImageArchives.setState(({ [page.id]: _ended, ...others }) => others, true);
  }
}
