import { createContext, useCallback, useRef, useState } from 'react';

export const FOLD_MS = 200;
/** In points: how far the content must move one way before the header follows. */
const TRAVEL = 24;

/** Hears how far some content is scrolled, and how far it can be. */
export type ScrollListener = (offset: number, range: number) => void;

export interface HeaderFold {
  height: number;
  folded: boolean;
  setFolded(folded: boolean): void;
  onScroll: ScrollListener;
}

export const HeaderFoldContext = createContext<HeaderFold>({ height: 0, folded: false, setFolded() {}, onScroll() {} });
/** What a `List` tells of its scrolling. It is a context of its own, so that a fold draws no list again. */
export const ListScrollContext = createContext<ScrollListener | null>(null);

/** A header of this height folds away on scrolling down, and returns on scrolling up or at the top. */
export function useHeaderFold(height: number): HeaderFold {
  const [folded, setState] = useState(false);
  const last = useRef({ folded, turn: 0, range: 0, movedAt: 0 });

  const setFolded = useCallback((next: boolean) => {
    if (next !== last.current.folded) Object.assign(last.current, { folded: next, movedAt: Date.now() });
    setState(next);
  }, []);

  const onScroll = useCallback<ScrollListener>(
    (bouncing, range) => {
      const { folded, turn, range: rangeBefore, movedAt } = last.current;
      const offset = Math.min(bouncing, range);
      // The fold itself moves the content under the finger, and makes it longer.
      const isOwnMove = Date.now() - movedAt < FOLD_MS || (folded && range < rangeBefore && offset >= range - 1);
      const travel = isOwnMove ? 0 : (offset - turn) * (folded ? -1 : 1);
      last.current.range = range;
      if (travel <= 0 || travel > TRAVEL) last.current.turn = offset;
      if (offset < height / 2) setFolded(false);
      else if (travel > TRAVEL && (folded || range > 2 * height)) setFolded(!folded);
    },
    [height, setFolded],
  );

  return { height, folded, setFolded, onScroll };
}
