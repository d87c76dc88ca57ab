import pLimit from 'p-limit';
import { Cancelled } from '~/lib/async/scope';
import type { Device } from '~/lib/device';
import { downloadImage } from '~/lib/downloads/download-file';
import { downloadFolder } from '~/lib/downloads/folder';
import { CONCURRENT_DOWNLOADS } from '~/lib/downloads/jobs';
import { imageStem, uniqueNames } from '~/lib/downloads/names';
import { optionsFor } from '~/lib/downloads/previews';
import { messageOf, PlainError } from '~/lib/errors';
import { exportPath } from '~/lib/export/export-file';
import { writeZip, type ZipEntry } from '~/lib/export/zip';
import { TEMP_FOLDER } from '~/lib/storage/paths';
import type { ExtractionSummary } from '~/types/extraction';
import type { ImageItem } from '~/types/image';
import { shortAddress } from './traits';

export interface ArchiveProgress {
  stage: 'collecting' | 'packing';
  done: number;
  total: number;
}

export interface ArchiveOptions {
  signal?: AbortSignal;
  onProgress?(progress: ArchiveProgress): void;
}

type Collected = { image: ImageItem; path: string } | { image: ImageItem; reason: string };

function entriesOf(collected: Collected[]): { pictures: ZipEntry[]; missing: string[] } {
  const nextName = uniqueNames();
  const pictures: ZipEntry[] = [];
  const missing: string[] = [];
  for (const { image, ...outcome } of collected) {
    if ('reason' in outcome) missing.push(`${shortAddress(image.src)}\n${outcome.reason}\n`);
    else pictures.push({ name: nextName(imageStem(image), outcome.path.replace(/^.*\./, '')), path: outcome.path });
  }
  return { pictures, missing };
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
  const options = { ...optionsFor(device, page), folder: downloadFolder(platform.files, scratch), signal };
  let done = 0;

  async function collect(image: ImageItem): Promise<Collected> {
    try {
      return { image, path: image.localPath ?? (await downloadImage(platform, image, options)).localPath };
    } catch (error) {
      return { image, reason: messageOf(error) };
    } finally {
      if (!signal?.aborted) onProgress?.({ stage: 'collecting', done: ++done, total: images.length });
    }
  }

  try {
    const collected = await pLimit(CONCURRENT_DOWNLOADS).map(images, collect);
    if (signal?.aborted) throw new Cancelled();
    const { pictures, missing } = entriesOf(collected);
    const [first] = collected;
    if (!pictures.length) {
      throw new PlainError(`No image could be downloaded. ${first && 'reason' in first ? first.reason : ''}`.trim());
    }
    const entries = missing.length ? [...pictures, { name: 'not downloaded.txt', text: missing.join('\n') }] : pictures;
    const path = exportPath(platform, `${page.title} images`, 'zip');
    await writeZip(platform.files, path, entries, {
      signal,
      onProgress: (written) => onProgress?.({ stage: 'packing', done: written, total: entries.length }),
    });
    return { path, leftOut: missing.length };
  } finally {
    await platform.files.remove(scratch);
  }
}
