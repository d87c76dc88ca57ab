// What a row of search results shows of why it was found.
import type { Steps } from '~/lib/async/steps';
import { isTokenEdge, type SearchTerm } from '~/lib/storage/search-tokens';
import { cutPoint } from '~/lib/text/cut-point';
import { foldText } from '~/lib/text/fold';
import { occurrences, searchable } from '~/lib/text/searchable';
import { collapseSpaces } from '~/lib/text/spaces';
import type { Span } from '~/lib/text/spans';

/** Matches this close together show in one passage, within three lines of a phone. */
const REACH = 80;
const LETTERS_BEFORE = 30;
/** Enough to fill a tablet's row. */
const PASSAGE_LENGTH = 300;
/** So many letters of a text are folded at a time, and so many matches of a term in them are looked at. */
const SECTION = { length: 300, matches: 100 };
/** The search for a better passage ends so many sections after the first match, so that a book costs no more than an essay. */
const SECTIONS_COMPARED = 50;

export interface MarkedText {
  text: string;
  /** In order, and not overlapping. */
  marks: Span[];
}

export interface PassageSource {
  kind: 'author' | 'highlight' | 'note' | 'text';
  text: string;
  /** The words of the article that a highlight or note is about. */
  about?: string;
}

export interface MatchedPassage extends MarkedText {
  kind: PassageSource['kind'];
  /** The words of the article at which to open it. */
  find?: string;
}

interface Match extends Span {
  term: SearchTerm;
}

/** Neighbouring matches of so many different terms. */
interface Cluster extends Span {
  terms: number;
}

/** Whole paragraphs of a source. */
interface Section extends PassageSource {
  /** What comes next, with which a passage near their end is filled up. */
  following: string;
}

function matchesIn(folded: string, terms: SearchTerm[]): Match[] {
  return terms
    .flatMap((term) =>
      occurrences(folded, term.text, SECTION.matches * Math.ceil(folded.length / SECTION.length))
        .filter((from) => isTokenEdge(folded, from) && (term.isPrefix || isTokenEdge(folded, from + term.text.length)))
        .map((from) => ({ from, to: from + term.text.length, term })),
    )
    .sort((a, b) => a.from - b.from);
}

/** The first of those with the most terms. */
function bestCluster(matches: Match[]): Cluster {
  let best = { from: 0, to: 0, terms: 0 };
  for (const [first, { from }] of matches.entries()) {
    const terms = new Set<SearchTerm>();
    for (let next = first; next < matches.length && matches[next]!.from - from <= REACH; next++) {
      const { term, to } = matches[next]!;
      if (terms.add(term).size > best.terms) best = { from, to, terms: terms.size };
    }
  }
  return best;
}

function toWordEnd(folded: string, { from, to }: Span): Span {
  while (!isTokenEdge(folded, to)) to++;
  return { from, to };
}

/** The text with each word or phrase marked that one of the terms finds. */
export function markTerms(text: string, terms: SearchTerm[]): MarkedText {
  const { folded, toSource } = searchable(text);
  const marks: Span[] = [];
  for (const match of matchesIn(folded, terms)) {
    const [last, mark] = [marks.at(-1), toSource(toWordEnd(folded, match))];
    if (last && mark.from <= last.to) last.to = Math.max(last.to, mark.to);
    else marks.push(mark);
  }
  return { text, marks };
}

function* sectionsOf(source: PassageSource): Generator<Section> {
  const { text } = source;
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = text.indexOf('\n', start + SECTION.length) + 1 || text.length;
    yield { ...source, text: text.slice(start, end), following: text.slice(end, end + PASSAGE_LENGTH + 1) };
  }
}

function* bestSection(sources: PassageSource[], terms: SearchTerm[]): Steps<Section | undefined> {
  let best: Section | undefined;
  let [most, compared] = [0, 0];
  for (const source of sources) {
    for (const section of sectionsOf(source)) {
      const held = bestCluster(matchesIn(collapseSpaces(foldText(section.text)), terms)).terms;
      if (held > most) [best, most] = [section, held];
      if (most === terms.length || (best && source.kind === 'text' && ++compared > SECTIONS_COMPARED)) return best;
      yield;
    }
  }
  return best;
}

/** From a little before `offset`: the start of its sentence if that is near, else of a word. */
function excerptAt(text: string, offset: number): string {
  const earliest = cutPoint(text, Math.max(0, offset - LETTERS_BEFORE));
  const lead = text.slice(earliest, offset);
  const lastSentence = /^[^]*([.!?] |[。！？] ?|\n)/.exec(lead)?.[0].length;
  const from = earliest + (lastSentence ?? (earliest && lead.indexOf(' ') + 1));
  const to = cutPoint(text, from + PASSAGE_LENGTH);
  // A heading or a cell has no stop to part it from what follows.
  const line = collapseSpaces(text.slice(from, to).replace(/([^\s.!?:。！？]) *[\n\t]\s*/g, '$1 · '));
  return `${from && !lastSentence ? '…' : ''}${line}${to < text.length ? '…' : ''}`;
}

/** The first passage in which the most terms stand together, or null if the sources hold none. */
export function* findPassage(sources: PassageSource[], terms: SearchTerm[]): Steps<MatchedPassage | null> {
  const section = yield* bestSection(sources, terms);
  if (!section) return null;
  const { kind, text, following, about } = section;
  const { folded, toSource } = searchable(text);
  const { from, to } = toSource(toWordEnd(folded, bestCluster(matchesIn(folded, terms))));
  const find = kind === 'author' ? undefined : (about?.slice(0, cutPoint(about, REACH)) ?? text.slice(from, to));
  return { kind, find: find && collapseSpaces(find), ...markTerms(excerptAt(text + following, from), terms) };
}
