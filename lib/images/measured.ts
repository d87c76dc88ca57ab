import pLimit from 'p-limit';
import { unlessAborted } from '~/lib/async/unless-aborted';
import type { Device } from '~/lib/device';
import type { ImageItem } from '~/types/image';
import { CONCURRENT_MEASUREMENTS } from './measure';

export interface MeasuredOptions {
  signal?: AbortSignal;
  onProgress?(done: number): void;
}

/** Pictures of a stored extraction with their final address and size, for which it waits if they are being measured. */
export async function measuredImages(
  device: Device,
  extractionId: string,
  images: ImageItem[],
  { signal, onProgress }: MeasuredOptions = {},
): Promise<ImageItem[]> {
  const measure = device.live.get(extractionId)?.details?.measure;
  if (!measure) return images;
  let done = 0;
  const all = pLimit(CONCURRENT_MEASUREMENTS).map(images, (image) =>
    signal?.aborted ? image : measure(image).finally(() => onProgress?.(++done)),
  );
  return unlessAborted(all, signal);
}
