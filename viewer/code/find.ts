import { Decoration, EditorView } from '@codemirror/view';
import { occurrences } from '~/lib/text/searchable';
import { bisect } from '~/lib/text/spans';

const MATCH = Decoration.mark({ tagName: 'mark' });
const CURRENT_MATCH = Decoration.mark({ tagName: 'mark', class: 'current' });

let starts: number[] = [];
let length = 0;
let current = 0;

/** İ alone grows in lower case, which would shift all after it. */
const lowerCase = (text: string): string => text.replaceAll('İ', 'i').toLowerCase();
const firstFrom = (position: number): number => bisect(starts.length, (index) => starts[index]! >= position);

/** Only the matches on screen are marked. */
export const matchMarks = EditorView.outerDecorations.of(({ visibleRanges }) => {
  const marks = visibleRanges.flatMap(({ from, to }) =>
    starts
      .slice(firstFrom(from - length + 1), firstFrom(to))
      .map((start) => (start === starts[current] ? CURRENT_MATCH : MATCH).range(start, start + length)),
  );
  return Decoration.set(marks, true);
});

export interface Matches {
  count: number;
  current: number;
}

export function stepMatch(view: EditorView, step: number): Matches {
  const count = starts.length;
  current = count && (current + step + count) % count;
  const anchor = starts[current];
  // Of a long line, CodeMirror draws what is on screen and what is around the cursor.
  if (anchor === undefined) view.dispatch();
  else
    view.dispatch({ selection: { anchor }, effects: EditorView.scrollIntoView(anchor, { x: 'center', y: 'center' }) });
  return { count, current };
}

/** Finds the very characters of `query`, in any case, and shows the first match. */
export function findMatches(view: EditorView, text: string, query: string): Matches {
  length = query.length;
  starts = query.trim() ? occurrences(lowerCase(text), lowerCase(query), Infinity, length) : [];
  current = 0;
  return stepMatch(view, 0);
}
