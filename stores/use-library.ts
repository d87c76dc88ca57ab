import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { listLibrary, PAGE_SIZE, type LibraryPage, type LibraryView } from '~/lib/library/list';
import { device } from '~/platform/device';
import { LISTS_KEY, queryClient, readAgain } from './query-client';

function joinPages({ pages }: { pages: LibraryPage[] }): LibraryPage {
  // Pages overlap for a moment if an item was added between their reads.
  const byId = new Map(pages.flatMap(({ items }) => items.map((item) => [item.id, item] as const)));
  return { items: [...byId.values()], total: pages[0]?.total ?? 0 };
}

export type Library = Pick<UseInfiniteQueryResult<LibraryPage>, 'data' | 'error' | 'refetch'> & { loadMore(): void };

/** The Library's items as far as they have been scrolled to. Behind another screen, it is not kept up to date. */
export function useLibrary(view: LibraryView): Library {
  const queryKey = [LISTS_KEY, 'library', view];
  const { data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => listLibrary(device, view, pageParam),
    initialPageParam: 0,
    getNextPageParam: ({ total }, _pages, offset) => (offset + PAGE_SIZE < total ? offset + PAGE_SIZE : null),
    select: joinPages,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });

  function loadMore(): void {
    if (!hasNextPage || isFetchingNextPage) return;
    const isStale = queryClient.getQueryState(queryKey)?.isInvalidated;
    void fetchNextPage();
    // Adding a page marks the whole list as fresh.
    if (isStale) readAgain(queryKey);
  }

  return { data, error, refetch, loadMore };
}
