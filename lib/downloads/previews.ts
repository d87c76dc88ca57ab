// Pictures fetched only to be shown. They come by the downloader, since expo-image would follow any redirect with
// the same headers, and keeps no limit on size. Their files are temporary, and go with their extraction.
import pLimit, { type LimitFunction } from 'p-limit';
import { Cancelled } from '~/lib/async/scope';
import type { Device } from '~/lib/device';
import { accessFor } from '~/lib/extraction/access';
import type { PictureInfo } from '~/lib/images/variants';
import { TEMP_FOLDER } from '~/lib/storage/paths';
import type { ExtractionSummary } from '~/types/extraction';
import { MEGABYTE } from '~/types/limits';
import { downloadImage, type DownloadedImage, type FileDownloadOptions } from './download-file';
import { downloadFolder, type DownloadFolder } from './folder';

const CONCURRENT_PREVIEWS = 6;
export const PREVIEW_CACHE_BYTES = 100 * MEGABYTE;

interface Shelf {
  path: string;
  folder: DownloadFolder;
  byAddress: Map<string, DownloadedImage>;
}

interface Previews {
  /** By extraction. */
  shelves: Map<string, Shelf>;
  /** Every preview, the least recently used first. */
  order: Map<DownloadedImage, { shelf: Shelf; src: string }>;
  bytes: number;
  slots: LimitFunction;
}

const byDevice = new WeakMap<Device, Previews>();

function discard({ platform }: Device, path: string): void {
  // What stays behind goes at the next start.
  platform.files.remove(path).catch(() => undefined);
}

function unlist(previews: Previews, preview: DownloadedImage): void {
  const place = previews.order.get(preview);
  place?.shelf.byAddress.delete(place.src);
  if (previews.order.delete(preview)) previews.bytes -= preview.bytes;
}

function previewsOn(device: Device): Previews {
  const known = byDevice.get(device);
  if (known) return known;
  const previews: Previews = { shelves: new Map(), order: new Map(), bytes: 0, slots: pLimit(CONCURRENT_PREVIEWS) };
  byDevice.set(device, previews);
  device.onChange((change) => {
    for (const [id, shelf] of previews.shelves) {
      if (change.type !== 'all' && !(change.type === 'removed' && change.id === id)) continue;
      shelf.byAddress.forEach((preview) => unlist(previews, preview));
      previews.shelves.delete(id);
      discard(device, shelf.path);
    }
  });
  return previews;
}

function shelfFor(device: Device, id: string): Shelf {
  const { shelves } = previewsOn(device);
  const { files, randomId } = device.platform;
  let shelf = shelves.get(id);
  if (!shelf) {
    const path = `${TEMP_FOLDER}/${randomId()}`;
    shelf = { path, folder: downloadFolder(files, path), byAddress: new Map() };
    shelves.set(id, shelf);
  }
  return shelf;
}

/** The preview of an address, if it has been fetched. */
export function findPreview(device: Device, extractionId: string, src: string): DownloadedImage | undefined {
  const { shelves, order } = previewsOn(device);
  const shelf = shelves.get(extractionId);
  const preview = shelf?.byAddress.get(src);
  if (shelf && preview && order.delete(preview)) order.set(preview, { shelf, src });
  return preview;
}

/** How to download an extraction's files: as its page, and with no second request for a picture that was shown. */
export function optionsFor(device: Device, page: ExtractionSummary): Pick<FileDownloadOptions, 'access' | 'findCopy'> {
  return { access: accessFor(device, page), findCopy: (src) => findPreview(device, page.id, src)?.localPath };
}

/** Fetches a picture to be shown, unless it has been. The least recently used make room for it. */
export async function fetchPreview(
  device: Device,
  page: ExtractionSummary,
  image: PictureInfo,
  signal?: AbortSignal,
): Promise<DownloadedImage> {
  const known = findPreview(device, page.id, image.src);
  if (known) return known;
  const previews = previewsOn(device);
  const shelf = shelfFor(device, page.id);
  const options = { access: accessFor(device, page), folder: shelf.folder, signal };
  const preview = await previews.slots(downloadImage, device.platform, image, options);
  if (previews.shelves.get(page.id) !== shelf) {
    discard(device, shelf.path);
    throw new Cancelled();
  }

  const twin = shelf.byAddress.get(image.src);
  if (twin) {
    discard(device, preview.localPath);
    return twin;
  }

  shelf.byAddress.set(image.src, preview);
  previews.order.set(preview, { shelf, src: image.src });
  previews.bytes += preview.bytes;
  for (const oldest of previews.order.keys()) {
    if (previews.bytes <= PREVIEW_CACHE_BYTES) break;
    unlist(previews, oldest);
    discard(device, oldest.localPath);
  }
  return preview;
}
