// The files of the pictures that go into a shared document or archive. Nothing here changes what is stored.
import pLimit from 'p-limit';
import { imagesByAddress } from '~/lib/article/pictures';
import { Cancelled } from '~/lib/async/scope';
import type { Device } from '~/lib/device';
import { downloadImage } from '~/lib/downloads/download-file';
import { isOnDevice } from '~/lib/downloads/file-pieces';
import { downloadFolder } from '~/lib/downloads/folder';
import { CONCURRENT_DOWNLOADS } from '~/lib/downloads/jobs';
import { optionsFor } from '~/lib/downloads/previews';
import { messageOf, PlainError } from '~/lib/errors';
import { isTrackingPixel } from '~/lib/images/traits';
import { adequateAddress, type PictureInfo } from '~/lib/images/variants';
import type { Extraction, ExtractionSummary } from '~/types/extraction';

export interface PictureFile {
  path: string;
  bytes: number;
}

export interface GatherOptions {
  /** Takes the pictures that are not on the device. The caller removes it. */
  folder: string;
  /** No more are asked for once this much has been had. */
  budgetBytes?: number;
  signal?: AbortSignal;
  onProgress?(done: number, total: number): void;
}

interface Wanted {
  image: PictureInfo;
  /** How wide it need be, in pixels, if not as wide as can be had. */
  width?: number;
}

/** Each picture with its file, or with the reason why it has none. */
export async function gatherFiles<Item extends Wanted>(
  device: Device,
  page: ExtractionSummary,
  wanted: Item[],
  { folder, budgetBytes = Infinity, signal, onProgress }: GatherOptions,
): Promise<(Item & ({ file: PictureFile } | { reason: string }))[]> {
  const { platform } = device;
  const options = { ...optionsFor(device, page), folder: downloadFolder(platform.files, folder), signal };
  let [done, usedBytes] = [0, 0];

  async function fileOf({ image, width = Infinity }: Wanted): Promise<PictureFile> {
    if (signal?.aborted) throw new Cancelled();
    if (usedBytes >= budgetBytes) throw new PlainError('There was no room for it.');
    if (image.localPath && (await isOnDevice(platform.files, image.localPath)))
      return { path: image.localPath, bytes: image.bytes ?? 0 };
    const src = adequateAddress(image, width);
    const { localPath, bytes } = await downloadImage(platform, { ...image, src }, options).catch((failure: unknown) =>
      src === image.src ? Promise.reject(failure) : downloadImage(platform, image, options),
    );
    return { path: localPath, bytes };
  }

  const outcomes = await pLimit(CONCURRENT_DOWNLOADS).map(wanted, async (item) => {
    try {
      const file = await fileOf(item);
      usedBytes += file.bytes;
      return { ...item, file };
    } catch (failure) {
      return { ...item, reason: messageOf(failure) };
    } finally {
      if (!signal?.aborted) onProgress?.(++done, wanted.length);
    }
  });
  if (signal?.aborted) throw new Cancelled();
  return outcomes;
}

/** The file of each of a document's pictures that can be had, by its address, in the order given. */
export async function gatherPictures(
  device: Device,
  extraction: Extraction,
  addresses: string[],
  options: GatherOptions & { widthFor?(address: string): number },
): Promise<Map<string, PictureFile>> {
  const images = imagesByAddress(extraction.images);
  const wanted = addresses
    .map((address): Wanted & { address: string } => ({
      address,
      image: images.get(address) ?? { src: address },
      width: options.widthFor?.(address),
    }))
    .filter(({ image }) => !isTrackingPixel(image));
  const outcomes = await gatherFiles(device, extraction, wanted, options);
  return new Map(outcomes.flatMap((outcome) => ('file' in outcome ? [[outcome.address, outcome.file]] : [])));
}
