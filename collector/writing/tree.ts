// The cleaned tree: what a page says, without how it said it. Plain text and Markdown are both written from it.
import type { ScriptTag } from '~/lib/text/scripts';

export interface Style {
  strong: boolean;
  em: boolean;
  strike: boolean;
  code: boolean;
  href: string | null;
}

export const PLAIN: Style = { strong: false, em: false, strike: false, code: false, href: null };

/** A paragraph is a flat row of these. Spaces are collapsed, and no style begins or ends with a space or a break. */
export type Inline = { style: Style } & (
  | { kind: 'text'; text: string }
  | { kind: 'break' }
  | { kind: 'script'; tag: ScriptTag; content: Inline[] }
  | { kind: 'formula'; tex: string }
  | { kind: 'picture'; src: string; alt: string; title: string }
  | { kind: 'player'; href: string; name: string }
  | { kind: 'mark'; note: Note }
);

export type Block =
  | { kind: 'paragraph'; content: Inline[] }
  | { kind: 'code'; code: string; language: string }
  | { kind: 'formula'; tex: string }
  | { kind: 'quote'; blocks: Block[] }
  | { kind: 'rule' }
  | Heading
  | List
  | Table;

export interface Heading {
  kind: 'heading';
  level: number;
  content: Inline[];
}

export interface List {
  kind: 'list';
  items: ListItem[];
}

export interface ListItem {
  /** Null for a bullet. */
  number: number | null;
  /** The number as the page shows it, when that is in letters. */
  letters?: string;
  /** Set for a task. */
  checked?: boolean;
  blocks: Block[];
}

/** Every row has a cell for each column. */
export interface Table {
  kind: 'table';
  hasHeader: boolean;
  rows: Inline[][][];
}

export interface Note {
  /** As the page shows it, without brackets. */
  label: string;
  /** Unique in the tree, and fit for `[^key]`. */
  key: string;
  blocks: Block[];
}

export interface Tree {
  title: string;
  blocks: Block[];
  /** In the order of their first marks. */
  notes: Note[];
}

export function plainRun(text: string, style: Style = PLAIN): Inline {
  return { kind: 'text', text, style };
}
