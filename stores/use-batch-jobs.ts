import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listJobs } from '~/lib/batch/queue';
import { device } from '~/platform/device';
import type { ListedJob } from '~/types/batch';
import { LISTS_KEY } from './query-client';

export function useBatchJobs(): UseQueryResult<ListedJob[]> {
  // With sharing on, a job that has not changed keeps its identity, and its row is not drawn again.
  return useQuery({ queryKey: [LISTS_KEY, 'batch'], queryFn: () => listJobs(device), structuralSharing: true });
}
