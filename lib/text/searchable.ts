import { foldText } from './fold';
import { bisect, type Span } from './spans';

/** A text beside its folded form, in which case and accents are gone and each run of white space is one space. */
export interface SearchableText {
  source: string;
  folded: string;
  toFolded(offset: number): number;
  toSource(folded: Span): Span;
}

/** ASCII words with single spaces between them, white space, or one other character. */
const PIECE = /([!-~]+(?: [!-~]+){0,200})|(\s+)|[\ud800-\udbff]?[^]/g;
const foldedCharacters = new Map<string, string>();

function foldCharacter(character: string): string {
  if (!foldedCharacters.has(character)) foldedCharacters.set(character, foldText(character).trim());
  return foldedCharacters.get(character)!;
}

/** Carries an offset across, given where each piece starts on its own side and on the other. */
function translate(offset: number, own: number[], other: number[]): number {
  const piece = bisect(own.length, (index) => own[index]! > offset) - 1;
  return Math.min(other[piece]! + offset - own[piece]!, other[piece + 1] ?? other[piece]!);
}

export function searchable(source: string): SearchableText {
  const [sourceStarts, foldedStarts]: [number[], number[]] = [[], []];
  let [folded, afterSpace] = ['', false];
  for (const { 0: piece, 1: ascii, 2: space, index } of source.matchAll(PIECE)) {
    sourceStarts.push(index);
    foldedStarts.push(folded.length);
    const plain = ascii ? ascii.toLowerCase() : space ? (afterSpace ? '' : ' ') : foldCharacter(piece);
    if (plain) afterSpace = Boolean(space);
    folded += plain;
  }
  sourceStarts.push(source.length);
  foldedStarts.push(folded.length);
  const inSource = (offset: number): number => translate(offset, foldedStarts, sourceStarts);
  return {
    source,
    folded,
    toFolded: (offset) => translate(offset, sourceStarts, foldedStarts),
    toSource: ({ from, to }) => ({ from: inSource(from), to: inSource(to) }),
  };
}

/** Where `wanted` starts in `text`, up to `limit` times. The next is looked for `step` further on. */
export function occurrences(text: string, wanted: string, limit = Infinity, step = 1): number[] {
  const found: number[] = [];
  for (let at = wanted ? text.indexOf(wanted) : -1; at >= 0; at = text.indexOf(wanted, at + step)) {
    if (found.push(at) >= limit) break;
  }
  return found;
}
