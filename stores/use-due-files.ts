import { useEffect } from 'react';
import { useIsOffline } from '~/platform/network';
import { startDueDownloads } from './library-actions';

/** An open item that came by sync, or whose downloads were cut short, fetches its files once there is a network. */
export function useDueFiles(id: string): void {
  const offline = useIsOffline();
  useEffect(() => {
    if (!offline) startDueDownloads(id);
  }, [id, offline]);
}
