// An extraction's pictures, sources and favicon, as the one kind of thing that a download job handles.
import { isTrackingPixel } from '~/lib/images/traits';
import type { Extraction, ExtractionEdit } from '~/types/extraction';
import type { ImageItem } from '~/types/image';
import {
  downloadImage,
  downloadSource,
  type DownloadedFile,
  type FileDownloadOptions,
  type DownloadServices,
} from './download-file';

/** Pictures and sources by id. */
export interface AssetChoice {
  images?: string[];
  sources?: string[];
  favicon?: boolean;
}

export interface Asset {
  id: string;
  /** Resolves with the file, and the edit that records it. */
  download(
    services: DownloadServices,
    options: FileDownloadOptions,
  ): Promise<DownloadedFile & { edit: ExtractionEdit }>;
  /** The edit that records why it was not downloaded. */
  failed(reason: string): ExtractionEdit;
}

export const FAVICON_ID = 'favicon';

/** All that an item needs offline: everything but tracking pixels. */
export function offlineChoice({ images, sources }: Extraction): AssetChoice {
  return {
    images: images.filter((image) => !isTrackingPixel(image)).map(({ id }) => id),
    sources: sources.map(({ id }) => id),
    favicon: true,
  };
}

/** With `fillsSize`, a picture that could not be measured gets the size of its download. */
export function imageAsset(image: ImageItem, fillsSize: boolean): Asset {
  const { id } = image;
  // Measuring may yet replace a picture that has other sizes on offer.
  const lacksSize = fillsSize && image.width === null && image.variants.length < 2;
  return {
    id,
    async download(services, options) {
      const { localPath, bytes, format, width, height } = await downloadImage(services, image, options);
      const row = { id, localPath, bytes, format, downloadError: null, ...(lacksSize && { width, height }) };
      return { localPath, bytes, edit: { patch: { images: [row] } } };
    },
    failed: (downloadError) => ({ patch: { images: [{ id, downloadError }] } }),
  };
}

function sourceAsset(id: string, source: Parameters<typeof downloadSource>[1]): Asset {
  return {
    id,
    async download(services, options) {
      const { localPath, bytes } = await downloadSource(services, source, options);
      return { localPath, bytes, edit: { patch: { sources: [{ id, localPath, downloadError: null }] } } };
    },
    failed: (downloadError) => ({ patch: { sources: [{ id, downloadError }] } }),
  };
}

function faviconAsset(src: string): Asset {
  return {
    id: FAVICON_ID,
    async download(services, options) {
      // It is often a listed picture too, which should have the name to itself.
      const { localPath, bytes } = await downloadImage(services, { src }, options, 'site-icon');
      return { localPath, bytes, edit: { fields: { faviconPath: localPath } } };
    },
    failed: () => ({}),
  };
}

/** The chosen assets that are not on the device, those that matter most to a reader first. */
export function missingAssets(extraction: Extraction, choice: AssetChoice, fillsSizes = false): Asset[] {
  const chosen = new Set([...(choice.images ?? []), ...(choice.sources ?? [])]);
  const isMissing = (item: { id: string; localPath: string | null }): boolean => chosen.has(item.id) && !item.localPath;
  const { faviconUrl, faviconPath } = extraction;
  const images = extraction.images.filter(isMissing);
  return [
    ...(choice.favicon && faviconUrl && !faviconPath ? [faviconAsset(faviconUrl)] : []),
    ...images.filter((image) => image.inArticle).map((image) => imageAsset(image, fillsSizes)),
    ...images.filter((image) => !image.inArticle).map((image) => imageAsset(image, fillsSizes)),
    ...extraction.sources.filter(isMissing).flatMap(({ id, kind, url }) => (url ? sourceAsset(id, { kind, url }) : [])),
  ];
}

/** The size of the pictures and sources that are on the device. */
export function localBytes({ images, sources }: Extraction): number {
  const sizes = [
    ...images.map(({ localPath, bytes }) => (localPath && bytes) || 0),
    ...sources.map(({ localPath, sizeBytes }) => (localPath && sizeBytes) || 0),
  ];
  return sizes.reduce((sum, size) => sum + size, 0);
}
