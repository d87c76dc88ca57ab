// An extraction's pictures, sources, resources and favicon, as the one kind of thing that a download job handles.
import { unlessAborted } from '~/lib/async/unless-aborted';
import type { ImageMeasurer } from '~/lib/images/measure';
import { offlineFiles } from '~/lib/library/file-counts';
import type { SourceFile } from '~/types/details';
import type { Extraction, ExtractionEdit } from '~/types/extraction';
import type { ImageItem } from '~/types/image';
import type { Resource } from '~/types/snapshot';
import {
  downloadImage,
  downloadResource,
  downloadSource,
  type DownloadedFile,
  type FileDownloadOptions,
  type DownloadServices,
} from './download-file';

/** Pictures, sources and resources by id. */
export interface AssetChoice {
  images?: string[];
  sources?: string[];
  resources?: string[];
  favicon?: boolean;
}

/** `offline` is all that an offline copy needs, and `article` the article's pictures that have not been tried. */
export type AssetSelection = AssetChoice | 'offline' | 'article';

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

function choiceOf(extraction: Extraction, which: AssetSelection): AssetChoice {
  if (typeof which === 'object') return which;
  const { images, sources, resources } = offlineFiles(extraction);
  const idsOf = (items: { id: string }[]): string[] => items.map(({ id }) => id);
  return which === 'offline'
    ? { images: idsOf(images), sources: idsOf(sources), resources: idsOf(resources), favicon: true }
    : { images: idsOf(images.filter((image) => image.inArticle && !image.downloadError)) };
}

/** While a picture is being measured it may yet get a larger file's address, so its download waits for `measure`. */
export function imageAsset(listed: ImageItem, measure?: ImageMeasurer): Asset {
  const { id } = listed;
  return {
    id,
    async download(services, options) {
      const image = measure ? await unlessAborted(measure(listed), options.signal) : listed;
      const { localPath, bytes, format, ...file } = await downloadImage(services, image, options);
      // A new address is stored with its file, so that no kill can come between the two.
      const identity = {
        src: image.src,
        width: image.width ?? file.width,
        height: image.height ?? file.height,
        errorStatus: null,
      };
      const isNew = identity.src !== listed.src || identity.width !== listed.width;
      const row = { id, localPath, bytes, format, downloadError: null, ...(isNew && identity) };
      return { localPath, bytes, edit: { patch: { images: [row] } } };
    },
    failed: (downloadError) => ({ patch: { images: [{ id, downloadError }] } }),
  };
}

function sourceAsset(source: SourceFile & { url: string }): Asset {
  const { id } = source;
  return {
    id,
    async download(services, options) {
      const { localPath, bytes } = await downloadSource(services, source, options);
      const recovered = source.errorStatus !== null && { errorStatus: null, sizeBytes: bytes };
      return { localPath, bytes, edit: { patch: { sources: [{ id, localPath, downloadError: null, ...recovered }] } } };
    },
    failed: (downloadError) => ({ patch: { sources: [{ id, downloadError }] } }),
  };
}

function resourceAsset(resource: Resource): Asset {
  const { id } = resource;
  return {
    id,
    async download(services, options) {
      const { localPath, bytes } = await downloadResource(services, resource, options);
      return { localPath, bytes, edit: { patch: { resources: [{ id, localPath, downloadError: null }] } } };
    },
    failed: (downloadError) => ({ patch: { resources: [{ id, downloadError }] } }),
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
export function missingAssets(extraction: Extraction, which: AssetSelection, measure?: ImageMeasurer): Asset[] {
  const choice = choiceOf(extraction, which);
  const chosen = new Set([...(choice.images ?? []), ...(choice.sources ?? []), ...(choice.resources ?? [])]);
  const isMissing = (item: { id: string; localPath: string | null }): boolean => chosen.has(item.id) && !item.localPath;
  const { faviconUrl, faviconPath } = extraction;
  const images = extraction.images.filter(isMissing);
  return [
    ...(choice.favicon && faviconUrl && !faviconPath ? [faviconAsset(faviconUrl)] : []),
    ...images.filter((image) => image.inArticle).map((image) => imageAsset(image, measure)),
    ...images.filter((image) => !image.inArticle).map((image) => imageAsset(image, measure)),
    ...extraction.sources
      .filter(isMissing)
      .flatMap(({ url, ...source }) => (url ? sourceAsset({ ...source, url }) : [])),
    ...extraction.resources.filter(isMissing).map(resourceAsset),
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
