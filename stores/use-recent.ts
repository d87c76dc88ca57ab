import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listRecent } from '~/lib/storage/recent';
import { device } from '~/platform/device';
import type { ExtractionSummary } from '~/types/extraction';
import { LISTS_KEY } from './query-client';

export function useRecent(): UseQueryResult<ExtractionSummary[]> {
  return useQuery({ queryKey: [LISTS_KEY, 'recent'], queryFn: () => listRecent(device) });
}
