import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, type RefObject } from 'react';
import { matchingRow } from '~/lib/article/place';
import type { Row } from '~/lib/article/rows';

interface Place {
  id: string;
  rows: Row[];
  /** The first row in view, and how many points of it are above the top. */
  index: number;
  offset: number;
}

/** Kept outside the reader, which goes away while another section of the Result shows. */
let last: Place | null = null;

export interface PlaceKeeper {
  list: RefObject<FlashListRef<Row> | null>;
  onScroll(): void;
  onLoad(): void;
  /** Brings `rows[index]` to the top. `rows` may be those of another form of the article. */
  jumpTo(rows: Row[], index: number, offset?: number): void;
}

/** Keeps the passage that is being read in view when the rows are replaced, and when the reader comes back. */
export function usePlace(id: string, shown: Row[]): PlaceKeeper {
  const list = useRef<FlashListRef<Row>>(null);
  const isLoaded = useRef(false);

  const jumpTo = useCallback(
    (rows: Row[], index: number, viewOffset = 0) =>
      void list.current?.scrollToIndex({ index: matchingRow(rows, index, shown), viewOffset, animated: false }),
    [shown],
  );

  function onScroll(): void {
    const view = list.current;
    if (!view || !isLoaded.current) return;
    const index = view.getFirstVisibleIndex();
    const offset = view.getAbsoluteLastScrollOffset() - view.getFirstItemOffset() - (view.getLayout(index)?.y ?? 0);
    last = index > 0 || offset > 0 ? { id, rows: shown, index, offset } : null;
  }

  function onLoad(): void {
    isLoaded.current = true;
    if (last?.id === id) jumpTo(last.rows, last.index, last.offset);
  }

  useLayoutEffect(() => {
    if (!isLoaded.current || last?.id !== id) return;
    const { rows, index, offset } = last;
    const match = matchingRow(rows, index, shown);
    last = { ...last, rows: shown, index: match };
    // The list itself holds a row that keeps its index, and a jump would interrupt a finger that is scrolling.
    if (match !== index) jumpTo(shown, match, offset);
  }, [id, jumpTo, shown]);

  return { list, onScroll, onLoad, jumpTo };
}
