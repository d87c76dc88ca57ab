import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readBatch } from '~/lib/batch/queue';
import { device } from '~/platform/device';
import type { Batch } from '~/types/batch';
import { LISTS_KEY } from './query-client';

export function useBatchJobs(): UseQueryResult<Batch> {
  // With sharing on, a job that has not changed keeps its identity, and its row is not drawn again.
  return useQuery({ queryKey: [LISTS_KEY, 'batch'], queryFn: () => readBatch(device), structuralSharing: true });
}
