import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { composeForView, type ViewedPage } from '~/lib/snapshot/view';
import { device } from '~/platform/device';
import type { Extraction } from '~/types/extraction';
import { downloadTask } from './downloads';

/** The page as captured. It waits for downloads under way, and is made again after them only if it lacked files. */
export function useSnapshot(page: Extraction): UseQueryResult<ViewedPage> {
  const isDownloading = downloadTask.useIsRunning((subject) => subject === page.id);
  const query = useQuery({
    // Cross-origin stylesheets add their imports and fonts later.
    queryKey: ['snapshot', page.id, page.sources.length, page.resources.length],
    queryFn: ({ signal }) => composeForView(device, page, signal),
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
