import { withoutFragment } from '~/lib/address/parse-url';
import { isTint, isTrackingPixel } from '~/lib/images/traits';

/** A capture from another device has no word of downloads. */
interface ListedFile {
  id: string;
  localPath?: string | null;
  downloadError?: string | null;
}

interface Files {
  images: (ListedFile & {
    src: string;
    kind: string;
    width: number | null;
    height: number | null;
    inArticle: boolean;
  })[];
  sources: (ListedFile & { url: string | null })[];
  resources?: (ListedFile & { url: string })[];
}

export interface FileCounts {
  downloaded: number;
  /** Those that an offline copy needs and lacks, whether they failed or were never tried. */
  missing: number;
  /** How many failed, by reason. */
  failures: Map<string, number>;
}

/** What an offline copy needs: the linked sources, all pictures but tracking pixels, and the resources that are neither. */
export function offlineFiles({ images, sources, resources = [] }: Files): Required<Files> {
  const addresses = [
    ...images.filter((image) => !isTint(image)).map(({ src }) => src),
    ...sources.map(({ url }) => url ?? ''),
  ];
  const listed = new Set(addresses.filter((address) => address.startsWith('http')).map(withoutFragment));
  return {
    images: images.filter((image) => !isTrackingPixel(image)),
    sources: sources.filter(({ url }) => url),
    resources: resources.filter(({ url }) => !listed.has(url)),
  };
}

export function countFiles(extraction: Files): FileCounts {
  const { images, sources, resources } = offlineFiles(extraction);
  const missing = [...images, ...sources, ...resources].filter(({ localPath }) => !localPath);
  const failures = new Map<string, number>();
  for (const { downloadError } of missing) {
    if (downloadError) failures.set(downloadError, (failures.get(downloadError) ?? 0) + 1);
  }
  const downloaded = [...extraction.images, ...extraction.sources, ...(extraction.resources ?? [])].filter(
    ({ localPath }) => localPath,
  );
  return { downloaded: downloaded.length, missing: missing.length, failures };
}

/** How many files the item has once its offline copy is whole. */
export function totalFiles(extraction: Files): number {
  const { downloaded, missing } = countFiles(extraction);
  return downloaded + missing;
}
