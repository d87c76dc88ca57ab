import { router } from 'expo-router';
import Library from 'lucide-react-native/icons/library';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useDebounce } from 'use-debounce';
import type { LibraryView } from '~/lib/library/list';
import { useLibrary } from '~/stores/use-library';
import { useLibraryDomains } from '~/stores/use-library-domains';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { ScreenScroll, TabScreen } from '../ui/screen';
import { Skeleton } from '../ui/skeleton';
import { ItemDialog, type OpenedItem } from './item-dialog';
import { LibraryControls } from './library-controls';
import { LibraryList } from './library-list';

const SEARCH_DELAY_MS = 200;

function LibraryBody({ onOpen }: { onOpen(opened: OpenedItem): void }): ReactElement {
  const [typed, setTyped] = useState<LibraryView>({ search: '', sort: 'newest', domain: null });
  const change = (values: Partial<LibraryView>): void => setTyped({ ...typed, ...values });
  const [search] = useDebounce(typed.search, SEARCH_DELAY_MS);
  const view = { ...typed, search };
  const list = useLibrary(view);
  const domains = useLibraryDomains();

  // A filter ends with the last item of its domain, and a search with the last item of all.
  if (typed.domain && domains.data?.every(({ domain }) => domain !== typed.domain)) change({ domain: null });
  else if (typed.search && domains.data?.length === 0) change({ search: '' });

  const failed = [list, domains].find(({ error }) => error);
  if (failed) {
    return (
      <ScreenScroll>
        <EmptyState icon={TriangleAlert} title="The library could not be read" description={failed.error?.message}>
          <Button label="Retry" icon={RotateCw} onPress={() => failed.refetch()} />
        </EmptyState>
      </ScreenScroll>
    );
  }
  if (!list.data || !domains.data?.length) {
    return (
      <ScreenScroll>
        {domains.data?.length === 0 ? (
          <EmptyState icon={Library} title="No saved pages yet. Extract a page and tap Save.">
            <Button label="Go to Extract" variant="outline" onPress={() => router.navigate('/')} />
          </EmptyState>
        ) : (
          <Skeleton />
        )}
      </ScreenScroll>
    );
  }

  return (
    <>
      <LibraryControls view={typed} onChange={change} domains={domains.data} total={list.data.total} />
      {list.data.total ? (
        <LibraryList items={list.data.items} view={view} onOpen={onOpen} onEndReached={list.loadMore} />
      ) : search ? (
        <ScreenScroll>
          <EmptyState icon={SearchX} title="No pages match" description="Try fewer words, or the start of a word.">
            {view.domain ? (
              <Button label="Search all domains" variant="outline" onPress={() => change({ domain: null })} />
            ) : null}
          </EmptyState>
        </ScreenScroll>
      ) : null}
    </>
  );
}

export function LibraryScreen(): ReactElement {
  // Above the list, which a late search or a sync can take away while a dialog is open.
  const [opened, setOpened] = useState<OpenedItem | null>(null);
  return (
    <TabScreen title="Library">
      <LibraryBody onOpen={setOpened} />
      {opened ? <ItemDialog {...opened} onChange={setOpened} /> : null}
    </TabScreen>
  );
}
