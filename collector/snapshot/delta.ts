// Writes markup as pieces of the page's stored HTML, so that what they share is stored once.
import type { Snapshot } from '~/types/snapshot';

/** How far ahead text is looked for, when the page has changed since its HTML was read. */
const NEARBY = 2048;
/** Shorter text could match anywhere. */
const DISTINCT_LENGTH = 32;
/** Each such search reads all of the HTML. */
const MOST_FULL_SEARCHES = 200;

export interface Writer {
  /** Writes text that the HTML lacks. */
  add(text: string): void;
  /** Writes the text if it comes next in the HTML, and says whether it did. */
  copy(text: string): boolean;
  /** Moves past text of the HTML that is left out. */
  skip(text: string): void;
}

/** For a shadow root or a frame, of which the HTML has nothing. */
export function addingWriter(add: Writer['add']): Writer {
  return { add, copy: (text) => (add(text), true), skip: () => undefined };
}

export function deltaWriter(html: string): Writer & { finish(): Snapshot & { length: number } } {
  const pieces: number[] = [];
  /** Components repeat their styles. */
  const starts = new Map<string, number>();
  let [added, cursor, length, fullSearches] = ['', 0, 0, 0];

  function addPiece(start: number, count: number): void {
    const last = pieces.length - 1;
    if (last > 0 && pieces[last - 1]! + pieces[last]! === start) pieces[last]! += count;
    else if (count) pieces.push(start, count);
    length += count;
  }

  function seek(text: string): number {
    const from = cursor;
    let start = from + (html.startsWith(text, from) ? 0 : html.slice(from, from + text.length + NEARBY).indexOf(text));
    if (start < from) {
      start = text.length >= DISTINCT_LENGTH && fullSearches++ < MOST_FULL_SEARCHES ? html.indexOf(text) : -1;
    }
    // A short match further on is only a look-alike, and moving to it would lose what lies between.
    if (start === from || (start >= 0 && text.length >= DISTINCT_LENGTH)) cursor = start + text.length;
    return start;
  }

  return {
    add(text) {
      let start = starts.get(text);
      if (start === undefined) {
        start = html.length + added.length;
        added += text;
        if (text.length >= DISTINCT_LENGTH) starts.set(text, start);
      }
      addPiece(start, text.length);
    },
    copy(text) {
      const start = seek(text);
      if (start >= 0) addPiece(start, text.length);
      return start >= 0;
    },
    skip: seek,
    finish: () => ({ added, pieces, length }),
  };
}
