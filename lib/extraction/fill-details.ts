import { measureImages } from '~/lib/images/measure';
import { fillSourceDetails } from '~/lib/sources/source-details';
import type { ExtractionEdit } from '~/types/extraction';
import type { Fetch } from '~/types/platform';
import type { PageResult } from './extract-page';

export interface DetailOptions {
  signal?: AbortSignal;
  onEdit(edit: ExtractionEdit): void;
}

/** Finds what takes further requests: picture sizes, source sizes and cross-origin fonts. What fails stays unknown. */
export async function fillDetails(fetch: Fetch, result: PageResult, options: DetailOptions): Promise<void> {
  await Promise.all([
    measureImages(fetch, result.extraction.images, result.access, options),
    fillSourceDetails(fetch, result, options),
  ]);
}
