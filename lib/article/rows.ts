// An article as one flat list of rows, so that a screen need only draw those in view.
import type { Tokens } from 'marked';
import { formulaText } from '~/lib/text/formula-text';
import { inlineOf, markdownInline, noteMarker, type Inline } from './spans';
import { blockTokens, type SyntaxToken } from './syntax';

export interface Table {
  type: 'table';
  /** Null if the page's table has none. */
  header: Inline[] | null;
  rows: Inline[][];
}

export type Block =
  | { type: 'paragraph'; content: Inline }
  | { type: 'heading'; level: number; content: Inline }
  | { type: 'code'; code: string; language: string }
  | { type: 'formula'; text: string }
  /** A piece of the Markdown as it is written. */
  | { type: 'source'; code: string }
  | { type: 'rule' }
  | Table;

/** What a row stands inside. An item is a list's or a footnote's. */
export interface Frame {
  kind: 'quote' | 'item';
  /** False in each row after the frame's first. */
  opens: boolean;
  marker?: string;
}

export interface Row {
  block: Block;
  /** From the outermost in. */
  frames: Frame[];
  /** The label of the footnote that the row belongs to. */
  note?: string;
  /** The row goes on from the one before, as part of a block that was cut. */
  continues?: boolean;
}

/** A tab can be drawn narrower than a space, which would run the cells of a table together. */
const TAB = '\u2003\u2002';
const BULLETS = ['•', '◦'];
const EMPTY: Block = { type: 'paragraph', content: inlineOf([]) };

export function continued(frames: Frame[]): Frame[] {
  return frames.map((frame) => ({ ...frame, opens: false }));
}

function framed(rows: Row[], kind: Frame['kind'], marker?: string): Row[] {
  return (rows.length ? rows : [{ block: EMPTY, frames: [] }]).map((row, index) => ({
    ...row,
    frames: [{ kind, marker, opens: index === 0 }, ...row.frames],
  }));
}

function listRows({ items, ordered, start }: Tokens.List, depth: number): Row[] {
  return items.flatMap(({ tokens, task, checked }, index) => {
    const box = task ? (checked ? '☑' : '☐') : '';
    const marker = ordered ? `${Number(start) + index}. ${box}`.trim() : box || BULLETS[depth % BULLETS.length];
    return framed(rowsOf(tokens as SyntaxToken[], depth + 1), 'item', marker);
  });
}

function tableOf({ header, rows }: Tokens.Table): Table {
  const cellsOf = (cells: Tokens.TableCell[]): Inline[] => cells.map(({ text }) => markdownInline(text));
  return { type: 'table', header: header.some(({ text }) => text) ? cellsOf(header) : null, rows: rows.map(cellsOf) };
}

function blockOf(token: SyntaxToken): Block | null {
  switch (token.type) {
    case 'paragraph':
    case 'text':
    case 'html':
      return { type: 'paragraph', content: markdownInline(token.text.trim()) };
    case 'heading':
      return { type: 'heading', level: token.depth, content: markdownInline(token.text) };
    case 'code':
      return { type: 'code', code: token.text, language: token.lang ?? '' };
    case 'formula':
      return { type: 'formula', text: formulaText(token.tex) };
    case 'table':
      return tableOf(token);
    case 'hr':
      return { type: 'rule' };
    default:
      return null;
  }
}

function rowsOf(tokens: SyntaxToken[], listDepth: number): Row[] {
  return tokens.flatMap((token): Row[] => {
    if (token.type === 'list') return listRows(token, listDepth);
    if (token.type === 'blockquote') return framed(rowsOf(token.tokens as SyntaxToken[], listDepth), 'quote');
    if (token.type === 'note') {
      const rows = framed(rowsOf(token.tokens, 0), 'item', noteMarker(token.label));
      return rows.map((row) => ({ ...row, note: token.label }));
    }
    const block = blockOf(token);
    return block ? [{ block, frames: [] }] : [];
  });
}

/** The rows of an article's Markdown, with its footnotes last, under a rule. */
export function markdownRows(markdown: string): Row[] {
  const rows = rowsOf(blockTokens(markdown), 0);
  const notes = rows.filter((row) => row.note);
  if (!notes.length) return rows;
  return [...rows.filter((row) => !row.note), { block: { type: 'rule' }, frames: [] }, ...notes];
}

function paragraphsOf(text: string): string[] {
  return text.split(/\n{2,}/).filter((paragraph) => paragraph.trim());
}

export function plainRows(text: string): Row[] {
  return paragraphsOf(text).map((paragraph) => ({
    block: { type: 'paragraph', content: inlineOf([{ text: paragraph.replaceAll('\t', TAB) }]) },
    frames: [],
  }));
}

export function sourceRows(markdown: string): Row[] {
  return paragraphsOf(markdown).map((code) => ({ block: { type: 'source', code }, frames: [] }));
}
