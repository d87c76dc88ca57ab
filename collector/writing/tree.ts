// The article's syntax tree. Plain text and Markdown are both written from it.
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
export type InlineNode = { style: Style } & (
  | { kind: 'text'; text: string }
  | { kind: 'break' }
  | { kind: 'script'; tag: ScriptTag; content: InlineNode[] }
  | { kind: 'formula'; tex: string }
  | { kind: 'picture'; src: string; alt: string }
  | { kind: 'player'; href: string; name: string }
  | { kind: 'mark'; note: Note }
);

export type BlockNode =
  | { kind: 'paragraph'; content: InlineNode[] }
  | { kind: 'code'; code: string; language: string }
  | { kind: 'formula'; tex: string }
  | { kind: 'quote'; blocks: BlockNode[] }
  | { kind: 'rule' }
  | HeadingNode
  | ListNode
  | TableNode;

export interface HeadingNode {
  kind: 'heading';
  level: number;
  content: InlineNode[];
}

export interface ListNode {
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
  blocks: BlockNode[];
}

/** Every row has a cell for each column. */
export interface TableNode {
  kind: 'table';
  hasHeader: boolean;
  rows: InlineNode[][][];
}

export interface Note {
  /** As the page shows it, without brackets. */
  label: string;
  /** Unique in the tree, and fit for `[^key]`. */
  key: string;
  blocks: BlockNode[];
}

export interface Tree {
  title: string;
  blocks: BlockNode[];
  /** By number if all are numbered, else in the order of their first marks. */
  notes: Note[];
}

export function plainRun(text: string, style: Style = PLAIN): InlineNode {
  return { kind: 'text', text, style };
}
