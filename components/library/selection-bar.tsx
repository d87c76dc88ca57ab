import { useMemo, type ReactElement } from 'react';
import type { LibraryView } from '~/lib/library/list';
import type { LibraryItem } from '~/lib/library/list-items';
import { formatCount } from '~/lib/text/format';
import { useLibraryIds } from '~/stores/use-library-ids';
import { BottomBar } from '../ui/bottom-bar';
import { Button } from '../ui/button';
import { SelectionRow } from '../ui/selection';
import { showFailure } from '../ui/toasts';
import type { IdSelection } from '../ui/use-selection';
import { useIsCramped } from '../ui/use-text-room';
import { pageActions, type OpenDialog } from './page-actions';

export interface SelectionBarProps {
  selection: IdSelection;
  view: LibraryView;
  /** The rows that have been scrolled to. */
  items: LibraryItem[];
  onOpen: OpenDialog;
}

export function SelectionBar({ selection, view, items, onOpen }: SelectionBarProps): ReactElement {
  const shownIds = useLibraryIds(view);
  // No action reaches a page that a filter hides.
  const ids = useMemo(() => shownIds.filter((id) => selection.ids?.has(id)), [shownIds, selection.ids]);
  const selected = items.filter(({ id }) => selection.ids?.has(id));
  const title = (ids.length === 1 && selected[0]?.title) || formatCount(ids.length, 'page');
  const read = selected.length > 0 && selected.every((item) => item.read);
  const size = useIsCramped() ? 'icon' : 'small';

  return (
    <>
      <SelectionRow selection={selection} shownIds={shownIds} count={ids.length} />
      <BottomBar className="flex-row px-2 py-1">
        {pageActions({ ids, title, read, onDeleted: selection.stop }, onOpen).map(({ label, icon, run }, index) => (
          <Button
            key={index}
            label={label}
            icon={icon}
            variant="ghost"
            size={size}
            disabled={!ids.length}
            className="grow flex-col gap-0.5 px-1"
            onPress={() => run()?.catch(showFailure)}
          />
        ))}
      </BottomBar>
    </>
  );
}
