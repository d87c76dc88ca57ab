import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { paced } from '~/lib/async/steps';
import { readForAudit } from '~/lib/audit/read-page';
import { compareVersions, type Comparison } from '~/lib/compare/compare-versions';
import { device } from '~/platform/device';

/** Its data is null if one of the two is no longer stored. */
export function useComparison(beforeId: string, afterId: string): UseQueryResult<Comparison | null> {
  return useQuery({
    queryKey: ['comparison', beforeId, afterId],
    async queryFn({ signal }) {
      const [before, after] = [
        await readForAudit(device, beforeId, signal),
        await readForAudit(device, afterId, signal),
      ];
      return before && after && paced(compareVersions(before, after), signal);
    },
    placeholderData: keepPreviousData,
  });
}
