import pLimit from 'p-limit';
import { foregroundNow } from '~/lib/async/foreground';
import { Cancelled, withScope } from '~/lib/async/scope';
import type { Device } from '~/lib/device';
import { findPreview } from '~/lib/downloads/previews';
import { accessFor } from '~/lib/extraction/access';
import { accessForFile } from '~/lib/http/request';
import type { ExtractionSummary } from '~/types/extraction';
import type { ImageItem } from '~/types/image';
import { formatInAddress } from './identify';
import { CONCURRENT_MEASUREMENTS } from './measure';
import { measureFile } from './measure-file';
import { isTrackingPixel } from './traits';

/** For all of a page's pictures together. */
const BUDGET_MS = 5000;

/**
 * The pictures with their formats. The view gives a loaded picture's size but not its format, and servers often send
 * another than the address names, so the first bytes are read. Where that fails, the address decides.
 */
export function withFormats(
  device: Device,
  page: ExtractionSummary,
  images: ImageItem[],
  signal?: AbortSignal,
): Promise<ImageItem[]> {
  const deadline = foregroundNow() + BUDGET_MS;

  async function readFormat(image: ImageItem): Promise<string | undefined> {
    if (foregroundNow() >= deadline || isTrackingPixel(image)) return undefined;
    const access = accessForFile(accessFor(device, page), image);
    const file = await withScope(deadline - foregroundNow(), signal, (scope) =>
      measureFile(device.platform.fetch, image.inlineData ?? image.src, access, scope),
    ).catch(() => null);
    if (signal?.aborted) throw new Cancelled();
    return file?.format;
  }

  return pLimit(CONCURRENT_MEASUREMENTS).map(images, async (image) => {
    if (image.format || image.width === null) return image;
    const format = findPreview(device, page.id, image.src)?.format ?? (await readFormat(image));
    return { ...image, format: format ?? formatInAddress(image.src) };
  });
}
