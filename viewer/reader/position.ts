// Which passage is in view, and bringing one into view.
import { describeQuote, locateQuote } from '~/lib/highlights/anchor';
import { bisect, trimSpan } from '~/lib/text/spans';
import type { ReaderState, TextQuote } from '~/types/reader';
import { quotableText } from './page';
import { post } from './post';

const MARGIN = 12;
const AT_REST_MS = 200;
/** Enough of a passage to know it again. */
const PASSAGE_LETTERS = 60;

/** How far down the app's header reaches. */
let covered = 0;
/** Only a scroll by hand folds the header. */
let isByHand = false;
/** Opening an article is not reading it. */
let hasMoved = false;
let resting: number | undefined;

const scrollRange = (): number => document.documentElement.scrollHeight - window.innerHeight;

function offsetInView(): number {
  const text = quotableText();
  return bisect(text.source.length, (offset) => (text.rectAt(offset)?.top ?? Infinity) >= covered);
}

function reportPosition(): void {
  const position = window.scrollY > 0 ? quotableText().toFolded(offsetInView()) : 0;
  const progress = Math.min(1, Math.max(0, Math.ceil(window.scrollY)) / Math.max(1, scrollRange()));
  post({ type: 'position', position, progress });
}

for (const type of ['wheel', 'touchmove', 'keydown']) {
  window.addEventListener(type, () => (isByHand = true), { passive: true });
}
window.addEventListener('scroll', () => {
  if (isByHand) post({ type: 'scroll', offset: window.scrollY, range: scrollRange() });
  clearTimeout(resting);
  if (hasMoved) resting = window.setTimeout(reportPosition, AT_REST_MS);
  hasMoved = true;
});

export function setBars({ top, bottom, folded }: ReaderState['bars']): void {
  covered = folded ? 0 : top;
  document.body.style.setProperty('--top-bar', `${top}px`);
  document.body.style.setProperty('--bottom-bar', `${bottom}px`);
}

function moveTo(rect: DOMRect | undefined, top: number): void {
  if (!rect || Math.abs(rect.top - top) < 1) return;
  isByHand = false;
  window.scrollBy(0, rect.top - top);
}

const sourceOffset = (position: number): number => quotableText().toSource({ from: position, to: position }).from;

export function openAt(position: number): void {
  if (position) moveTo(quotableText().rectAt(sourceOffset(position)), covered + MARGIN);
  hasMoved = !window.scrollY;
}

/** If its words are not found, it goes by their position. */
function moveToPassage(quote: TextQuote, top = covered + MARGIN): void {
  const text = quotableText();
  moveTo(text.rectAt(locateQuote(text, quote)?.from ?? sourceOffset(quote.start)), top);
}

export function showPassage(quote: TextQuote): void {
  moveToPassage(quote);
  reportPosition();
}

/** Puts an element a little way down the part of the view that no bar covers. */
export function showElement(element: Element): void {
  isByHand = false;
  element.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  moveTo(element.getBoundingClientRect(), covered + (window.innerHeight - covered) / 5);
}

/** Notes the passage in view, and returns the function that puts it back after the text or its layout has changed. */
export function holdPosition(): () => void {
  if (window.scrollY <= 0) return () => undefined;
  const [text, from] = [quotableText(), offsetInView()];
  const quote = describeQuote(
    text,
    trimSpan(text.source, { from, to: Math.min(text.source.length, from + PASSAGE_LETTERS) }),
  );
  const top = text.rectAt(from)?.top;
  return () => moveToPassage(quote, top);
}
