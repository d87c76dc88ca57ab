import { queryOptions, useQuery } from '@tanstack/react-query';
import type { DownloadedImage } from '~/lib/downloads/download-file';
import { fetchPreview, findPreview } from '~/lib/downloads/previews';
import { isTrackingPixel } from '~/lib/images/traits';
import { adequateAddress, type PictureInfo } from '~/lib/images/variants';
import { device } from '~/platform/device';
import { MAX_ADDRESS_LENGTH } from '~/types/limits';
import type { ExtractionSummary } from '~/types/extraction';

const PIXEL = 'A tracking pixel has nothing to show.';

export interface PictureFile {
  /** The file to show now. It may be a smaller size, while the wanted one is on its way. */
  path: string | null;
  /** The picture's own file, if that was fetched to be shown. */
  original: DownloadedImage | undefined;
  /** Why there is nothing to show. */
  failure: string | null;
}

function previewQuery(page: ExtractionSummary, image: PictureInfo, src: string) {
  return queryOptions({
    // Keys are serialised at each render, and a `data:` address can be megabytes.
    queryKey: ['preview', page.id, src.length > MAX_ADDRESS_LENGTH ? (image.id ?? src) : src],
    async queryFn({ signal }): Promise<DownloadedImage> {
      const fetchOriginal = (): Promise<DownloadedImage> => fetchPreview(device, page, image, signal);
      return src === image.src ? fetchOriginal() : fetchPreview(device, page, { src }, signal).catch(fetchOriginal);
    },
    initialData: () => findPreview(device, page.id, src),
    // The previews' own cache knows which files still exist.
    gcTime: 0,
    staleTime: 'static',
  });
}

/** The file that shows a picture at `pixels` wide: its download, else a preview. Leaving stops the transfer. */
export function usePictureFile(page: ExtractionSummary, image: PictureInfo, pixels = Infinity): PictureFile {
  const { localPath, downloadError, variants = [] } = image;
  // Opening a saved item asks neither for what saving skipped nor for what it failed to get.
  const withheld = isTrackingPixel(image) ? PIXEL : downloadError;
  const { data, error } = useQuery({
    ...previewQuery(page, image, adequateAddress(image, pixels)),
    enabled: !localPath && !withheld,
  });
  if (localPath) return { path: localPath, original: undefined, failure: null };

  const original = findPreview(device, page.id, image.src);
  const shown = data ?? original ?? variants.map(({ src }) => findPreview(device, page.id, src)).find(Boolean);
  return { path: shown?.localPath ?? null, original, failure: shown ? null : (withheld ?? error?.message ?? null) };
}

/** The path of a picture's own file, fetched if need be, without saving anything to the library. */
export async function pictureFile(page: ExtractionSummary, image: PictureInfo): Promise<string> {
  return image.localPath ?? (await fetchPreview(device, page, image)).localPath;
}
