import { occurrences, searchable } from '~/lib/text/searchable';
import { bisect, type Span } from '~/lib/text/spans';
import type { ReaderState } from '~/types/reader';
import { findableText } from './page';
import { showElement } from './position';
import { post } from './post';
import { unwrap } from './shown-text';

/** A single letter has tens of thousands of matches in a book. So many are marked on each side of the current one. */
const MARKED_EACH_WAY = 100;

let matches: Span[] = [];
let current = 0;
let marks: HTMLElement[] = [];

function markMatches(scrolls: boolean): void {
  marks.forEach(unwrap);
  const first = Math.max(0, current - MARKED_EACH_WAY);
  marks = matches.slice(first, current + MARKED_EACH_WAY).flatMap((match, index) => {
    const className = first + index === current ? 'match current' : 'match';
    const text = findableText();
    return text.wrap(text.toSource(match), () => Object.assign(document.createElement('span'), { className }));
  });
  const shown = marks.find((mark) => mark.matches('.current'));
  if (shown && scrolls) showElement(shown);
  post({ type: 'matches', count: matches.length, current });
}

function matchesOf(term: string): Span[] {
  if (!term) return [];
  return occurrences(findableText().folded, term, Infinity, term.length).map((from) => ({
    from,
    to: from + term.length,
  }));
}

/** Looks without regard to case or accents, and starts at the first match from the top of the view on. */
export function find({ query, orWords }: ReaderState['search'], scrolls: boolean): void {
  const phrase = searchable(query).folded.trim();
  matches = matchesOf(phrase);
  if (orWords && !matches.length)
    matches = [...new Set(phrase.split(' '))].flatMap(matchesOf).sort((a, b) => a.from - b.from);
  const topOf = (match: Span): number => findableText().rectAt(findableText().toSource(match).from)?.top ?? 0;
  current = bisect(matches.length, (index) => topOf(matches[index]!) >= 0) % (matches.length || 1);
  markMatches(scrolls);
}

export function stepMatch(by: number): void {
  current = (current + by + matches.length) % (matches.length || 1);
  markMatches(true);
}
