// A virtual list draws only the rows in view. It is known by its shape: a tall box that its rows leave mostly empty.
import { looksAlike } from '../dom/attributes';
import { pageElements } from '../dom/elements';
import { flatAncestors } from '../dom/flat-tree';

export interface VirtualList {
  /** As tall as all the rows would be. */
  box: Element;
  /** The parent of the rows: the box, or a wrapper in it. */
  parent: Element;
  scroller: Element;
}

const LEAST_EMPTY_SHARE = 0.25;
const WIDEST_MARGIN_PX = 300;

const textLength = (element: Element): number => (element as HTMLElement).innerText?.trim().length ?? 0;

/** Spacers and the placeholders of rows are empty. */
export function drawnRows(parent: Element): Element[] {
  return Array.from(parent.children).filter(
    (row) => row.getClientRects().length && (row.textContent?.trim() || row.querySelector('img')),
  );
}

function scrollerOf(box: Element): Element {
  const scrolls = (one: Element): boolean =>
    one.scrollHeight > one.clientHeight + 1 && /auto|scroll/.test(getComputedStyle(one).overflowY);
  const page = box.ownerDocument;
  const isRoot = (one: Element): boolean =>
    one === page.documentElement ||
    (one === page.body && getComputedStyle(page.documentElement).overflowY === 'visible');
  return (
    [box, ...flatAncestors(box)].find((one) => !isRoot(one) && scrolls(one)) ??
    page.scrollingElement ??
    page.documentElement
  );
}

function asVirtualList(box: Element): VirtualList | null {
  const height = box.firstElementChild ? box.scrollHeight : 0;
  if (height < window.innerHeight) return null;
  let parent = box;
  let rows = drawnRows(box);
  for (; rows.length === 1; rows = drawnRows(parent)) parent = rows[0] as Element;
  const typical = rows[rows.length >> 1];
  if (!typical || rows.filter((row) => looksAlike(row, typical)).length < Math.max(2, 0.75 * rows.length)) return null;
  const empty = height - rows.reduce((sum, row) => sum + row.getBoundingClientRect().height, 0);
  const scroller = empty > LEAST_EMPTY_SHARE * height && scrollerOf(parent);
  return scroller && empty > scroller.clientHeight / 2 && gapsIn(rows.map(spanOf), spanOf(box)).atEnd
    ? { box, parent, scroller }
    : null;
}

export interface Span {
  top: number;
  bottom: number;
}

/** Where an element's content starts and ends on the screen, scrolled-away parts included. */
export function spanOf(element: Element): Span {
  const { top, height } = element.getBoundingClientRect();
  const start = element === element.ownerDocument.scrollingElement ? top : top - element.scrollTop;
  return { top: start, bottom: start + Math.max(height, element.scrollHeight) };
}

/** Whether there is room for further rows at either end of these or between them, beyond the usual space between two. */
export function gapsIn(rows: Span[], whole: Span): { atEnd: boolean; between: boolean } {
  const sorted = [...rows].sort((a, b) => a.top - b.top);
  const between = sorted.slice(1).map(({ top }, index) => top - (sorted[index] as Span).bottom);
  const usual = [...between].sort((a, b) => a - b)[(between.length - 1) >> 1] ?? 0;
  const ends = [(sorted[0] ?? whole).top - whole.top, whole.bottom - (sorted.at(-1) ?? whole).bottom];
  const isWide = (gap: number): boolean => gap > usual + WIDEST_MARGIN_PX;
  return { atEnd: ends.some(isWide), between: between.some(isWide) };
}

/** The virtual list that is part of the article, or holds most of the page's text. */
export function findVirtualList(isInArticle: (element: Element) => boolean): VirtualList | null {
  // From the end, so that a list is met before the wrappers around it.
  for (const element of pageElements().elements.reverse()) {
    const list = asVirtualList(element);
    if (list && (isInArticle(list.parent) || textLength(list.parent) > textLength(document.body) / 2)) return list;
  }
  return null;
}
