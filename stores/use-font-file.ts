import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readFont, type FontFile } from '~/lib/fonts/read-font';
import { device } from '~/platform/device';
import type { FontItem } from '~/types/details';
import type { ExtractionSummary } from '~/types/extraction';

export function useFontFile(page: ExtractionSummary, { id, sourceUrl }: FontItem): UseQueryResult<FontFile> {
  return useQuery({
    queryKey: ['font', page.id, id],
    queryFn: sourceUrl ? ({ signal }) => readFont(device, page, sourceUrl, signal) : skipToken,
  });
}
