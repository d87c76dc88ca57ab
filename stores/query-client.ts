import { QueryClient, type QueryKey } from '@tanstack/react-query';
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

/** Queries whose read was under way when a change came. It may have missed it, and yet ends as fresh. */
const overtaken = new WeakSet<object>();

/** Reads that are under way finish first, so that a stream of changes can't keep a list from ever arriving. */
export function readAgain(queryKey: QueryKey): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' })) overtaken.add(query);
  void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}

queryClient.getQueryCache().subscribe(({ query }) => {
  if (query.state.fetchStatus === 'idle' && overtaken.delete(query)) queueMicrotask(() => readAgain(query.queryKey));
});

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
