import { describeQuote, locateQuote } from '~/lib/highlights/anchor';
import { HIGHLIGHT_STYLE } from '~/lib/highlights/tints';
import { trimSpan } from '~/lib/text/spans';
import type { ReaderState } from '~/types/reader';
import { quotableText } from './page';
import { showElement } from './position';
import { post } from './post';
import { unwrap } from './shown-text';

/** A selection changes all the time while a handle is dragged. */
const SELECTION_AT_REST_MS = 60;

/** By id. One that could not be placed has no marks. */
const drawn = new Map<string, { from: number; marks: HTMLElement[] }>();
let selecting: number | undefined;

document.head.insertAdjacentHTML('beforeend', `<style>${HIGHLIGHT_STYLE}</style>`);

function reportSelection(): void {
  const selection = document.getSelection();
  if (!selection || selection.isCollapsed) return post({ type: 'selection', quote: null });
  const shown = quotableText();
  const span = trimSpan(shown.source, shown.spanOf(selection.getRangeAt(0)));
  post({ type: 'selection', quote: span.to > span.from ? describeQuote(shown, span) : null });
}

document.addEventListener('selectionchange', () => {
  clearTimeout(selecting);
  selecting = window.setTimeout(reportSelection, SELECTION_AT_REST_MS);
});

export function forgetHighlights(): void {
  drawn.clear();
}

export function drawHighlights(highlights: ReaderState['highlights']): void {
  const ids = new Set(highlights.map(({ id }) => id));
  for (const [id, { marks }] of drawn) if (!ids.has(id) && drawn.delete(id)) marks.forEach(unwrap);
  for (const highlight of highlights) {
    const { id, colour, note } = highlight;
    if (!drawn.has(id)) {
      const span = locateQuote(quotableText(), highlight);
      const marks = span ? quotableText().wrap(span, () => document.createElement('mark')) : [];
      drawn.set(id, { from: span?.from ?? 0, marks });
    }
    drawn.get(id)?.marks.forEach((mark, index, { length }) => {
      mark.dataset.id = id;
      mark.className = note && index === length - 1 ? `${colour} noted` : colour;
    });
  }
  const placed = [...drawn].filter(([, { marks }]) => marks.length).sort(([, a], [, b]) => a.from - b.from);
  post({ type: 'placed', ids: placed.map(([id]) => id) });
}

export function showHighlight(id: string): void {
  const marks = drawn.get(id)?.marks ?? [];
  if (marks[0]) showElement(marks[0]);
  for (const mark of marks) mark.animate({ opacity: [1, 0.35, 1] }, 700);
}
