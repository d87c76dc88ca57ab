import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { paced } from '~/lib/async/steps';
import { compareVersions, type Comparison } from '~/lib/compare/compare-versions';
import { readExtraction } from '~/lib/storage/extractions';
import { device } from '~/platform/device';

/** Its data is null if one of the two is no longer stored. */
export function useComparison(beforeId: string, afterId: string): UseQueryResult<Comparison | null> {
  return useQuery({
    queryKey: ['comparison', beforeId, afterId],
    async queryFn({ signal }) {
      const [before, after] = [await readExtraction(device, beforeId), await readExtraction(device, afterId)];
      return before && after && paced(compareVersions(before, after), signal);
    },
    placeholderData: keepPreviousData,
  });
}
