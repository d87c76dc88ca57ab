import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { listLibrary, PAGE_SIZE, type LibraryPage, type LibraryView } from '~/lib/library/list';
import { device } from '~/platform/device';
import { LISTS_KEY } from './query-client';

function joinPages({ pages }: { pages: LibraryPage[] }): LibraryPage {
  return { items: pages.flatMap(({ items }) => items), total: pages[0]?.total ?? 0 };
}

/** The Library's items as far as they have been scrolled to. Behind another screen, it is not kept up to date. */
export function useLibrary(view: LibraryView): UseInfiniteQueryResult<LibraryPage> {
  return useInfiniteQuery({
    queryKey: [LISTS_KEY, 'library', view],
    queryFn: ({ pageParam }) => listLibrary(device, view, pageParam),
    initialPageParam: 0,
    getNextPageParam: ({ total }, _pages, offset) => (offset + PAGE_SIZE < total ? offset + PAGE_SIZE : null),
    select: joinPages,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
}
