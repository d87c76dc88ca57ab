import { QueryClient } from '@tanstack/react-query';
import type { Change } from '~/lib/device';
import { applyEdit } from '~/lib/extraction/edit';
import { device } from '~/platform/device';
import type { Extraction } from '~/types/extraction';

/** Most queries read local storage, which works offline and says when it changes. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: Infinity, gcTime: 10_000, retry: false, structuralSharing: false },
    mutations: { networkMode: 'always' },
  },
});

export function extractionKey(id: string): string[] {
  return ['extraction', id];
}

/** A query whose key opens with this is read again after every change to what is stored. */
export const LISTS_KEY = 'lists';

/** A read that is under way may have missed the change, and would pass for fresh when it ended. */
function readAgain(queryKey: string[]): void {
  void queryClient.cancelQueries({ queryKey, predicate: (query) => !query.isStatic() });
  void queryClient.invalidateQueries({ queryKey });
}

function onChange(change: Change): void {
  if (change.type === 'all') return readAgain([]);
  readAgain([LISTS_KEY]);
  if (change.type === 'stored' || change.type === 'removed') readAgain(extractionKey(change.id));
  if (change.type !== 'edited') return;
  const queryKey = extractionKey(change.id);
  // An extraction can be megabytes, so the edit is repeated in memory and nothing is read again.
  queryClient.setQueryData<Extraction | null>(queryKey, (cached) => cached && applyEdit(cached, change.edit));
}

device.onChange(onChange);
