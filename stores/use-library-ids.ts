import { useQuery } from '@tanstack/react-query';
import { listLibraryIds, type LibraryView } from '~/lib/library/list';
import { device } from '~/platform/device';
import { LISTS_KEY } from './query-client';

const NONE: string[] = [];

/** The ids of all of a view's rows, also those that have not been scrolled to. */
export function useLibraryIds(view: LibraryView): string[] {
  const queryFn = (): Promise<string[]> => listLibraryIds(device, view);
  return useQuery({ queryKey: [LISTS_KEY, 'library ids', view], queryFn, gcTime: 0 }).data ?? NONE;
}
