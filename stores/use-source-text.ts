import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readSource } from '~/lib/sources/read-source';
import { device } from '~/platform/device';
import type { SourceFile } from '~/types/details';
import type { ExtractionSummary } from '~/types/extraction';

export function useSourceText(
  page: ExtractionSummary,
  source: SourceFile,
): UseQueryResult<Awaited<ReturnType<typeof readSource>>> {
  return useQuery({
    queryKey: ['source', page.id, source.id],
    queryFn: ({ signal }) => readSource(device, page, source, signal),
    // A file that failed or was cleared is asked for again only by Download.
    enabled: !source.downloadError,
  });
}
