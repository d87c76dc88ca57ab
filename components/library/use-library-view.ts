import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import type { Facet, LibraryFacets, LibraryFilters, LibrarySort, LibraryView } from '~/lib/library/list';

const SEARCH_DELAY_MS = 200;

export const NO_FILTERS: Required<LibraryFilters> = { domain: null, tag: null, unread: false, highlighted: false };

export interface LibraryViewState {
  /** What the controls show. */
  typed: LibraryView;
  /** What the list shows, once typing has paused. */
  view: LibraryView;
  change(values: Partial<LibraryView>): void;
}

/** A search has a sort of its own, so that the list gets its order back afterwards. */
export function useLibraryView(facets: LibraryFacets | undefined): LibraryViewState {
  const [chosen, setChosen] = useState({ ...NO_FILTERS, search: '' });
  const [listSort, setListSort] = useState<LibrarySort>('newest');
  const [searchSort, setSearchSort] = useState<LibrarySort>('relevance');
  const [settledSearch] = useDebounce(chosen.search, SEARCH_DELAY_MS);
  const viewFor = (search: string): LibraryView => ({ ...chosen, search, sort: search ? searchSort : listSort });

  function change({ sort, ...values }: Partial<LibraryView>): void {
    if (sort) (chosen.search ? setSearchSort : setListSort)(sort);
    setChosen((before) => ({ ...before, ...values }));
  }

  // A filter ends with the last page of its domain or tag, and a search with the last page of all.
  const isGone = (name: string | null, all?: Facet[]): boolean =>
    Boolean(name && all?.every((facet) => facet.name !== name));
  if (facets?.domains.length === 0 && Object.values(chosen).some(Boolean)) change({ ...NO_FILTERS, search: '' });
  else if (isGone(chosen.domain, facets?.domains)) change({ domain: null });
  else if (isGone(chosen.tag, facets?.tags)) change({ tag: null });

  return { typed: viewFor(chosen.search), view: viewFor(settledSearch), change };
}
