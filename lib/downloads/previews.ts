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

interface PageCache {
  path: string;
  folder: DownloadFolder;
  byAddress: Map<string, DownloadedImage>;
}

interface Previews {
  /** By extraction. */
  byPage: Map<string, PageCache>;
  /** Every preview, the least recently used first. */
  order: Map<DownloadedImage, { cache: PageCache; src: string }>;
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
  place?.cache.byAddress.delete(place.src);
  if (previews.order.delete(preview)) previews.bytes -= preview.bytes;
}

function previewsOn(device: Device): Previews {
  const known = byDevice.get(device);
  if (known) return known;
  const previews: Previews = { byPage: new Map(), order: new Map(), bytes: 0, slots: pLimit(CONCURRENT_PREVIEWS) };
  byDevice.set(device, previews);
  device.onChange((change) => {
    for (const [id, cache] of previews.byPage) {
      if (change.type !== 'all' && !(change.type === 'removed' && change.id === id)) continue;
      cache.byAddress.forEach((preview) => unlist(previews, preview));
      previews.byPage.delete(id);
      discard(device, cache.path);
    }
  });
  return previews;
}

function cacheFor(device: Device, id: string): PageCache {
  const { byPage } = previewsOn(device);
  const { files, randomId } = device.platform;
  let cache = byPage.get(id);
  if (!cache) {
    const path = `${TEMP_FOLDER}/${randomId()}`;
    cache = { path, folder: downloadFolder(files, path), byAddress: new Map() };
    byPage.set(id, cache);
  }
  return cache;
}

/** The preview of an address, if it has been fetched. */
export function findPreview(device: Device, extractionId: string, src: string): DownloadedImage | undefined {
  const { byPage, order } = previewsOn(device);
  const cache = byPage.get(extractionId);
  const preview = cache?.byAddress.get(src);
  if (cache && preview && order.delete(preview)) order.set(preview, { cache, src });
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
  const cache = cacheFor(device, page.id);
  const options = { access: accessFor(device, page), folder: cache.folder, signal };
  const preview = await previews.slots(downloadImage, device.platform, image, options);
  if (previews.byPage.get(page.id) !== cache) {
    discard(device, cache.path);
    throw new Cancelled();
  }

  const twin = cache.byAddress.get(image.src);
  if (twin) {
    discard(device, preview.localPath);
    return twin;
  }

  cache.byAddress.set(image.src, preview);
  previews.order.set(preview, { cache, src: image.src });
  previews.bytes += preview.bytes;
  for (const oldest of previews.order.keys()) {
    if (previews.bytes <= PREVIEW_CACHE_BYTES) break;
    unlist(previews, oldest);
    discard(device, oldest.localPath);
  }
  return preview;
}
