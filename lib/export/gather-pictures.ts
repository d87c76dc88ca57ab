// The files of the pictures that go into a shared document. Nothing here changes what is stored.
import pLimit from 'p-limit';
import { imagesByAddress } from '~/lib/article/pictures';
import { Cancelled } from '~/lib/async/scope';
import type { Device } from '~/lib/device';
import { downloadImage, type DownloadedImage } from '~/lib/downloads/download-file';
import { downloadFolder } from '~/lib/downloads/folder';
import { CONCURRENT_DOWNLOADS } from '~/lib/downloads/jobs';
import { optionsFor } from '~/lib/downloads/previews';
import { isTrackingPixel } from '~/lib/images/traits';
import { adequateAddress } from '~/lib/images/variants';
import { itemFolder } from '~/lib/storage/paths';
import type { Extraction } from '~/types/extraction';

export interface PictureFile {
  path: string;
  bytes: number;
}

export interface GatherOptions {
  /** Takes the pictures that are not on the device. The caller removes it. */
  folder: string;
  /** How wide a picture need be, in pixels, if not as wide as can be had. */
  widthFor?(address: string): number;
  /** No more are asked for once this much has been had. */
  budgetBytes?: number;
  signal?: AbortSignal;
  onProgress?(done: number, total: number): void;
}

/** The file of each picture that can be had, by its address, in the order given. */
export async function gatherPictures(
  device: Device,
  extraction: Extraction,
  addresses: string[],
  { folder, widthFor, budgetBytes = Infinity, signal, onProgress }: GatherOptions,
): Promise<Map<string, PictureFile>> {
  const { platform } = device;
  const images = imagesByAddress(extraction.images);
  const ownFolder = itemFolder(extraction.id);
  // iOS lists a name with its accents taken apart.
  const onDevice = new Set((await platform.files.list(ownFolder)).map((name) => `${ownFolder}/${name.normalize()}`));
  const options = { ...optionsFor(device, extraction), folder: downloadFolder(platform.files, folder), signal };
  let [done, usedBytes] = [0, 0];

  async function fileOf(address: string): Promise<PictureFile | null> {
    const image = images.get(address);
    if (signal?.aborted || usedBytes >= budgetBytes || (image && isTrackingPixel(image))) return null;
    if (image?.localPath && onDevice.has(image.localPath)) return { path: image.localPath, bytes: image.bytes ?? 0 };
    const src = image ? adequateAddress(image, widthFor?.(address) ?? Infinity) : address;
    const download = (from: string): Promise<DownloadedImage | null> =>
      downloadImage(platform, { ...image, src: from }, options).catch(() => null);
    const file = (await download(src)) ?? (image && image.src !== src ? await download(image.src) : null);
    return file && { path: file.localPath, bytes: file.bytes };
  }

  const files = await pLimit(CONCURRENT_DOWNLOADS).map(addresses, async (address) => {
    const file = await fileOf(address);
    usedBytes += file?.bytes ?? 0;
    onProgress?.(++done, addresses.length);
    return file ? [[address, file] as const] : [];
  });
  if (signal?.aborted) throw new Cancelled();
  return new Map(files.flat());
}
