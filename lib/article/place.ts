// Finding a passage again in other rows: the final result's, or the same article's in another form.
import type { Row } from './rows';
import { textOf } from './spans';

const OPENING_LETTERS = 32;
/** How many rows on to try, when the passage itself has gone. */
const ROWS_TRIED = 8;
/** Pictures, the addresses of links and inline tags, which only Markdown has. */
const MARKUP = /!\[[^\]]*\]|\([a-z]+:\S*\)?|<\/?[a-z]+>/g;

export interface Heading {
  text: string;
  level: number;
  /** Of its row. */
  index: number;
}

function sourceOf({ block }: Row): string {
  if ('content' in block) return block.content.source;
  if ('code' in block) return block.code;
  return block.type === 'table' ? (block.header ?? block.rows[0] ?? []).map(({ source }) => source).join('') : '';
}

function lettersOf(text: string): string {
  return text.replace(/[^\p{L}\p{N}]/gu, '').toLowerCase();
}

/** The first letters of a row, which are the same in each form of the article. */
function openingOf(row: Row): string {
  const start = sourceOf(row).slice(0, 400).replace(MARKUP, '');
  return lettersOf(start.slice(0, 3 * OPENING_LETTERS)).slice(0, OPENING_LETTERS);
}

function indexesOf(openings: string[], opening: string): number[] {
  const indexes: number[] = [];
  for (let at = openings.indexOf(opening); at >= 0; at = openings.indexOf(opening, at + 1)) indexes.push(at);
  return indexes;
}

/** Plain text has a whole list in one row, so a passage may be a later line of one. */
function rowWithLine(rows: Row[], opening: string): number {
  return rows.findIndex((row) => {
    const [, ...lines] = sourceOf(row).split('\n');
    return lines.some((line) => lettersOf(line.replace(/^\s*\d+\. /, '')).slice(0, OPENING_LETTERS) === opening);
  });
}

/** The index of the row in `to` that stands for `from[index]`. */
export function matchingRow(from: Row[], index: number, to: Row[]): number {
  if (from === to) return index;
  const [old, openings] = [from.slice(0, index + ROWS_TRIED).map(openingOf), to.map(openingOf)];
  for (const [step, opening] of old.slice(index).entries()) {
    if (!opening) continue;
    const found = indexesOf(openings, opening);
    // Of passages that open alike, the one that has as many before it.
    const alike = found[indexesOf(old, opening).indexOf(index + step)] ?? found.at(-1);
    const match = alike ?? (step ? -1 : rowWithLine(to, opening));
    if (match >= 0) return Math.max(0, match - Math.min(step, 1));
  }
  return Math.floor((index / from.length) * to.length);
}

export function headingsOf(rows: Row[]): Heading[] {
  return rows.flatMap(({ block }, index) => {
    if (block.type !== 'heading') return [];
    const text = textOf(block.content.spans().filter(({ note }) => !note)).trim();
    return text ? { text, level: block.level, index } : [];
  });
}

/** The heading that a link within the page leads to. Ids are not kept, so it goes by the fragment's or the link's words. */
export function headingNamed(rows: Row[], names: string[]): Heading | undefined {
  const headings = headingsOf(rows);
  return names.map(lettersOf).flatMap((name) => headings.find(({ text }) => name && lettersOf(text) === name) ?? [])[0];
}
