import type { Device } from '~/lib/device';
import { extensionOf, imageStem, uniqueNames } from '~/lib/downloads/names';
import { PlainError } from '~/lib/errors';
import { exportPath } from '~/lib/export/export-file';
import { gatherFiles } from '~/lib/export/gather-pictures';
import { writeZip, type ZipEntry } from '~/lib/export/zip';
import { markIfPartial } from '~/lib/extraction/condition';
import { TEMP_FOLDER } from '~/lib/storage/paths';
import type { ExtractionSummary } from '~/types/extraction';
import type { ImageItem } from '~/types/image';
import { shortAddress } from './traits';

export interface ArchiveProgress {
  stage: 'measuring' | 'collecting' | 'packing';
  done: number;
  total: number;
}

export interface ArchiveOptions {
  signal?: AbortSignal;
  onProgress?(progress: ArchiveProgress): void;
}

/**
 * Packs pictures into a ZIP file for sharing. Those that are not on the device are fetched for it alone, so the
 * library stays as it is. Any that can't be had are named, with the reason, in a text file in the archive.
 */
export async function archiveImages(
  device: Device,
  page: ExtractionSummary,
  images: ImageItem[],
  { signal, onProgress }: ArchiveOptions = {},
): Promise<{ path: string; leftOut: number }> {
  const { platform } = device;
  const scratch = `${TEMP_FOLDER}/${platform.randomId()}`;

  try {
    const outcomes = await gatherFiles(
      device,
      page,
      images.map((image) => ({ image })),
      {
        folder: scratch,
        signal,
        onProgress: (done, total) => onProgress?.({ stage: 'collecting', done, total }),
      },
    );
    const nextName = uniqueNames();
    const entries: ZipEntry[] = outcomes
      .filter((outcome) => 'file' in outcome)
      .map(({ image, file: { path } }) => ({ name: nextName(imageStem(image), extensionOf(path)), path }));
    const missing = outcomes.filter((outcome) => 'reason' in outcome);
    if (!entries.length) throw new PlainError(`No image could be downloaded. ${missing[0]?.reason ?? ''}`.trim());
    const text = missing.map(({ image, reason }) => `${shortAddress(image.src)}\n${reason}\n`).join('\n');
    if (text) entries.push({ name: 'not downloaded.txt', text });

    const path = exportPath(platform, markIfPartial(page, `${page.title} images`), 'zip');
    await writeZip(platform.files, path, entries, {
      signal,
      onProgress: (written) => onProgress?.({ stage: 'packing', done: written, total: entries.length }),
    });
    return { path, leftOut: missing.length };
  } finally {
    await platform.files.remove(scratch);
  }
}
