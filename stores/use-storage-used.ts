import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { storageUsed, type StorageUsed } from '~/lib/library/space';
import { device } from '~/platform/device';
import { downloadTask } from './downloads';

/** Counting walks every folder, so it happens only when the screen comes into view or downloads end. */
export function useStorageUsed(): UseQueryResult<StorageUsed> {
  const isFocused = useIsFocused();
  const isDownloading = downloadTask.useIsRunning();
  return useQuery({
    queryKey: ['storage-used', isDownloading],
    queryFn: () => storageUsed(device),
    enabled: isFocused,
    staleTime: 0,
    placeholderData: (previous) => previous,
  });
}
