import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { composeForView, type ViewedPage } from '~/lib/snapshot/view';
import { device } from '~/platform/device';
import type { Extraction } from '~/types/extraction';
import { downloadTask } from './downloads';
import { extractionKey, queryClient } from './query-client';

/** The page as captured. It waits for downloads under way, and is made again after them only if it lacked files. */
export function useSnapshot(page: Extraction): UseQueryResult<ViewedPage> {
  const isDownloading = downloadTask.useIsRunning((subject) => subject === page.id);
  const query = useQuery({
    // Cross-origin stylesheets add their imports and fonts later.
    queryKey: ['snapshot', page.id, page.sources.length, page.resources.length],
    // The end of a download is heard a moment before its last edit reaches `page`.
    queryFn: ({ signal }) =>
      composeForView(device, queryClient.getQueryData<Extraction>(extractionKey(page.id)) ?? page, signal),
    enabled: !isDownloading,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const completeIfLacking = useEffectEvent(() => query.data?.missingFiles && void query.refetch());
  useEffect(() => {
    if (!isDownloading) completeIfLacking();
  }, [isDownloading]);
  return query;
}
