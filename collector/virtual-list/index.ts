// Gathers the rows of a virtual list while scrolling through it. The app sets the pace and the time limit.
import { nextFrame } from '../dom/next-frame';
import { drawnRows, findVirtualList, gapsIn, spanOf, type Span, type VirtualList } from './find';

interface Row extends Span {
  text: string;
  /** The page removes or reuses the row itself. */
  copy: Node;
}

const MOST_ROWS = 5000;
const STRIDE = 0.9;

let list: VirtualList | null = null;
let rows: Row[] = [];
let drawnAtFirst = 0;
let origin = 0;
let stage: 'planned' | 'scrolling' | 'ended' = 'planned';

function noteRows({ box, parent, scroller }: VirtualList): void {
  const start = spanOf(box).top;
  const drawn = drawnRows(parent);
  const unmatched = new Set(rows.slice(-4 * drawn.length));
  for (const element of drawn) {
    const { top, bottom } = spanOf(element);
    const row = {
      top: top - start,
      bottom: bottom - start,
      text: element.textContent ?? '',
      copy: element.cloneNode(true),
    };
    const distance = (other: Row): number => Math.abs(other.top - row.top);
    // A row fills in where its placeholder stood, or moves a little once the list has measured it.
    const earlier =
      [...unmatched].find(
        (other) => other.text === row.text && distance(other) < Math.min(scroller.clientHeight, 4 * (bottom - top)),
      ) ?? [...unmatched].find((other) => distance(other) < 1);
    if (earlier) unmatched.delete(Object.assign(earlier, row));
    else rows.push(row);
  }
  rows.sort((a, b) => a.top - b.top);
}

function scrollTo({ scroller }: VirtualList, top: number): void {
  scroller.scrollTo({ top, behavior: 'instant' });
  // A hidden view may draw no frames, and then sends no scroll event by itself.
  const page = scroller.ownerDocument;
  (scroller === page.scrollingElement ? page : scroller).dispatchEvent(
    new Event('scroll', { bubbles: scroller === page.scrollingElement }),
  );
}

/** Says whether the article has a virtual list. */
export function planRows(isInArticle: (element: Element) => boolean): boolean {
  [list, rows, stage] = [findVirtualList(isInArticle), [], 'planned'];
  if (!list) return false;
  [drawnAtFirst, origin] = [drawnRows(list.parent).length, list.scroller.scrollTop];
  return true;
}

/** Notes the rows in view, and scrolls on. False at the end of the list. */
export async function gatherRows(): Promise<boolean> {
  if (!list || stage === 'ended') return false;
  const { box, scroller } = list;
  const from = scroller.scrollTop;
  const start = spanOf(box).top - spanOf(scroller).top;
  if (stage === 'planned') {
    stage = 'scrolling';
    scrollTo(list, start);
    return nextFrame().then(() => true);
  }
  noteRows(list);
  const end = Math.min(scroller.scrollHeight, start + box.scrollHeight) - scroller.clientHeight;
  if (from >= end - 1 || rows.length >= MOST_ROWS) stage = 'ended';
  scrollTo(list, stage === 'ended' ? origin : from + STRIDE * scroller.clientHeight);
  return stage !== 'ended' && nextFrame().then(() => true);
}

/** Whether the list has rows that were not gathered. A box that drew no new row was only a tall box. */
export function lacksRows(): boolean {
  if (!list) return false;
  const isVirtual =
    rows.length > drawnAtFirst || drawnRows(list.parent).every((row) => getComputedStyle(row).position === 'absolute');
  const gaps = gapsIn(rows, { top: 0, bottom: list.box.scrollHeight });
  return isVirtual && (stage !== 'ended' || gaps.atEnd || gaps.between);
}

/** Runs `read` with all gathered rows in the page, where its styles apply to them, and then puts the list back. */
export function withGatheredRows<T>(read: () => T): T {
  if (!list || rows.length <= drawnAtFirst) return read();
  const { parent } = list;
  const own = Array.from(parent.childNodes);
  parent.replaceChildren(...rows.map(({ copy }) => copy));
  try {
    return read();
  } finally {
    parent.replaceChildren(...own);
  }
}
