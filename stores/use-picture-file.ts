import { useQuery } from '@tanstack/react-query';
import type { DownloadedImage } from '~/lib/downloads/download-file';
import { fetchPreview, findPreview } from '~/lib/downloads/previews';
import { measuredImages } from '~/lib/images/measured';
import { isTrackingPixel } from '~/lib/images/traits';
import { adequateAddress, type PictureInfo } from '~/lib/images/variants';
import { device } from '~/platform/device';
import type { ExtractionSummary } from '~/types/extraction';
import type { ImageItem } from '~/types/image';
import { MAX_ADDRESS_LENGTH } from '~/types/limits';
import { useRuns } from './runs';

const PIXEL = 'A tracking pixel has nothing to show.';

export interface PictureFile {
  /** The file to show now. It may be a smaller size, while the wanted one is on its way. */
  path: string | null;
  /** The picture's own file, if that was fetched to be shown. */
  original: DownloadedImage | undefined;
  /** Why there is nothing to show. */
  failure: string | null;
}

function isProvisional(id: string): boolean {
  const run = useRuns.getState()[id];
  return !!run && run.stage !== 'done' && !run.error;
}

function runEnded(id: string): Promise<void> {
  return new Promise((resolve) => {
    const check = (): void => {
      if (isProvisional(id)) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = useRuns.subscribe(check);
    check();
  });
}

/** Fetches the variant at `src`, or else the picture's own file. */
function load(page: ExtractionSummary, image: PictureInfo, src: string, signal: AbortSignal): Promise<DownloadedImage> {
  const original = (): Promise<DownloadedImage> => fetchPreview(device, page, image, signal);
  const attempt =
    src === image.src
      ? original()
      : fetchPreview(device, page, { src, referrerPolicy: image.referrerPolicy }, signal).catch(original);
  // The page's cookies come only with the final result.
  return isProvisional(page.id) ? attempt.catch(() => runEnded(page.id).then(original)) : attempt;
}

/** The file that shows a picture at `pixels` wide: its download, else a preview. Leaving stops the transfer. */
export function usePictureFile(page: ExtractionSummary, image: PictureInfo, pixels = Infinity): PictureFile {
  const { localPath, downloadError, variants = [] } = image;
  // Opening a saved item asks neither for what saving skipped nor for what it failed to get.
  const refusal = isTrackingPixel(image) ? PIXEL : downloadError;
  const wanted = adequateAddress(image, pixels);
  const { data, error } = useQuery({
    // Keys are serialised at each render, and a `data:` address can be megabytes.
    queryKey: ['preview', page.id, wanted.length > MAX_ADDRESS_LENGTH ? (image.id ?? wanted) : wanted],
    queryFn: ({ signal }) => load(page, image, wanted, signal),
    initialData: () => findPreview(device, page.id, wanted),
    // The previews' own cache knows which files still exist.
    gcTime: 0,
    staleTime: 'static',
    enabled: !localPath && !refusal,
  });
  if (localPath) return { path: localPath, original: undefined, failure: null };

  const original = findPreview(device, page.id, image.src);
  const shown = data ?? original ?? variants.map(({ src }) => findPreview(device, page.id, src)).find(Boolean);
  return { path: shown?.localPath ?? null, original, failure: shown ? null : (refusal ?? error?.message ?? null) };
}

/** The path of a picture's own file, fetched if need be, without saving anything to the library. */
export async function pictureFile(page: ExtractionSummary, image: ImageItem): Promise<string> {
  if (image.localPath) return image.localPath;
  const [measured = image] = await measuredImages(device, page.id, [image]);
  return (await fetchPreview(device, page, measured)).localPath;
}
