import pLimit from 'p-limit';
import { CONCURRENT_MEASUREMENTS, imageMeasurer, type ImageMeasurer } from '~/lib/images/measure';
import { fillSourceDetails } from '~/lib/sources/source-details';
import type { Fetch } from '~/types/platform';
import type { DetailOptions } from './edit';
import type { PageResult } from './extract-page';

/** Finds what takes further requests: picture sizes, source sizes and cross-origin fonts. What fails stays unknown. */
export async function fillDetails(
  fetch: Fetch,
  result: PageResult,
  options: DetailOptions,
  measure: ImageMeasurer = imageMeasurer(fetch, result.extraction.images, result.access, options),
): Promise<void> {
  await Promise.all([
    pLimit(CONCURRENT_MEASUREMENTS).map(result.extraction.images, measure),
    fillSourceDetails(fetch, result, options),
  ]);
}
