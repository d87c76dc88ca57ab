import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listEarlierFailures } from '~/lib/batch/backlog';
import { device } from '~/platform/device';
import type { BatchJob } from '~/types/batch';
import { LISTS_KEY } from './query-client';

export function useEarlierFailures(): UseQueryResult<Pick<BatchJob, 'url' | 'error'>[]> {
  return useQuery({ queryKey: [LISTS_KEY, 'earlier failures'], queryFn: () => listEarlierFailures(device) });
}
