import { router } from 'expo-router';
import Library from 'lucide-react-native/icons/library';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { LibraryView } from '~/lib/library/list';
import { formatCount } from '~/lib/text/format';
import { useLibrary } from '~/stores/use-library';
import { useLibraryFacets } from '~/stores/use-library-facets';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { ScreenScroll, TabScreen } from '../ui/screen';
import { Skeleton } from '../ui/skeleton';
import { Text } from '../ui/text';
import { useIdSelection } from '../ui/use-selection';
import { BulkProgress } from './bulk-progress';
import { LibraryControls } from './library-controls';
import { LibraryDialogs } from './library-dialogs';
import { LibraryList } from './library-list';
import type { LibraryDialog } from './page-actions';
import { SelectionBar } from './selection-bar';
import { NO_FILTERS, useLibraryView } from './use-library-view';

function NoMatches({ view, onClearFilters }: { view: LibraryView; onClearFilters(): void }): ReactNode {
  const isFiltered = view.domain || view.tag || view.unread || view.highlighted;
  if (!view.search && !isFiltered) return null;
  const advice = view.search ? 'Try fewer words, or the start of a word.' : 'Try fewer filters.';
  return (
    <ScreenScroll>
      <EmptyState icon={SearchX} title="No pages match" description={advice}>
        {isFiltered ? <Button label="Clear filters" variant="outline" onPress={onClearFilters} /> : null}
      </EmptyState>
    </ScreenScroll>
  );
}

function NoList({
  isEmpty,
  failed,
}: {
  isEmpty: boolean;
  failed?: { error: Error | null; refetch(): void };
}): ReactElement {
  if (failed) {
    return (
      <EmptyState icon={TriangleAlert} title="The library could not be read" description={failed.error?.message}>
        <Button label="Retry" icon={RotateCw} onPress={() => failed.refetch()} />
      </EmptyState>
    );
  }
  if (!isEmpty) return <Skeleton />;
  return (
    <EmptyState icon={Library} title="No saved pages yet. Extract a page and tap Save.">
      <Button label="Go to Extract" variant="outline" onPress={() => router.navigate('/')} />
    </EmptyState>
  );
}

export function LibraryScreen(): ReactElement {
  const facets = useLibraryFacets();
  // While they are being read again, they may lack a tag that has just been renamed.
  const { typed, view, change } = useLibraryView(facets.isStale ? undefined : facets.data);
  const list = useLibrary(view);
  const selection = useIdSelection();
  const [dialog, setDialog] = useState<LibraryDialog | null>(null);
  const failed = [list, facets].find(({ error }) => error);
  const isEmpty = facets.data?.domains.length === 0;
  const shown = failed || isEmpty ? undefined : list.data;
  if (isEmpty && selection.isActive) selection.stop();

  function renameTag(tag: string): void {
    setDialog({ name: 'rename', tag, onRenamed: (name) => tag === typed.tag && change({ tag: name }) });
  }

  const actions = shown && (
    <>
      <Text variant="detail" aria-live="polite">
        {formatCount(shown.total, 'page')}
      </Text>
      <Button
        label="Select"
        icon={ListChecks}
        variant="ghost"
        size="icon"
        className="-mr-2"
        disabled={selection.isActive || !shown.total}
        onPress={() => selection.set([])}
      />
    </>
  );

  return (
    <TabScreen title="Library" actions={actions}>
      {shown && facets.data ? (
        <>
          <LibraryControls view={typed} facets={facets.data} onChange={change} onRenameTag={renameTag} />
          {shown.total ? (
            <LibraryList
              items={shown.items}
              view={view}
              selection={selection}
              onOpen={setDialog}
              onEndReached={list.loadMore}
            />
          ) : (
            <NoMatches view={view} onClearFilters={() => change(NO_FILTERS)} />
          )}
        </>
      ) : (
        <ScreenScroll>
          <NoList isEmpty={isEmpty} failed={failed} />
        </ScreenScroll>
      )}
      <BulkProgress place="library">
        {shown && selection.isActive ? (
          <SelectionBar selection={selection} view={view} items={shown.items} onOpen={setDialog} />
        ) : null}
      </BulkProgress>
      {/* Apart from the list, which a late search or a sync can take away while a dialog is open. */}
      {dialog ? <LibraryDialogs dialog={dialog} onChange={setDialog} /> : null}
    </TabScreen>
  );
}
