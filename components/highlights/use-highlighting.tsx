import { useState, type ReactNode } from 'react';
import { useHighlights } from '~/stores/use-highlights';
import type { Extraction } from '~/types/extraction';
import type { ReaderCommand, ReaderEvent, TextQuote } from '~/types/reader';
import type { Highlight } from '~/types/records';
import { HighlightDialog, type OpenHighlight } from './highlight-dialog';
import { HighlightsDialog } from './highlights-dialog';
import { SelectionBar } from './selection-bar';

interface Highlighting {
  highlights: Highlight[];
  /** Null while nothing is selected. */
  selectionBar: ReactNode;
  dialog: ReactNode;
  openList(): void;
  onEvent(event: ReaderEvent): void;
}

/** The app's side of marking in the reader. */
export function useHighlighting(page: Extraction, run: (command: ReaderCommand) => void): Highlighting {
  const highlights = useHighlights(page.id);
  const [selected, setSelected] = useState<TextQuote | null>(null);
  const [placed, setPlaced] = useState<string[]>([]);
  const [open, setOpen] = useState<OpenHighlight | 'list' | null>(null);
  const close = (): void => setOpen(null);

  function clearSelection(): void {
    setSelected(null);
    run({ type: 'clearSelection' });
  }

  function show({ id }: Highlight): void {
    close();
    run({ type: 'showHighlight', id });
  }

  return {
    highlights,
    selectionBar: selected && (
      <SelectionBar
        page={page}
        quote={selected}
        onNote={(highlight) => setOpen({ highlight, isDraft: true })}
        onDone={clearSelection}
      />
    ),
    dialog:
      open === 'list' ? (
        <HighlightsDialog
          extractionId={page.id}
          highlights={highlights}
          placed={placed}
          onShow={show}
          onEdit={(highlight) => setOpen({ highlight })}
          onClose={close}
        />
      ) : (
        open && <HighlightDialog key={open.highlight.id} page={page} {...open} onClose={close} />
      ),
    openList: () => setOpen('list'),
    onEvent(event) {
      if (event.type === 'selection') setSelected(event.quote);
      if (event.type === 'placed') setPlaced(event.ids);
      if (event.type !== 'openHighlight') return;
      const highlight = highlights.find(({ id }) => id === event.id);
      if (highlight) setOpen({ highlight, href: event.href });
    },
  };
}
