import type { Selection } from '../../article/selection';
import type { Tree } from '../tree';
import { CODE_KINDS, STYLED_CODE } from './code';
import { CONTROLS, PERMALINKS } from './controls';
import { EMPHASIS_KINDS } from './emphasis';
import { FORMULA_KINDS } from './formulas';
import { HEADINGS, underHeadline } from './headings';
import { indexKinds } from './kind';
import { LINKS } from './links';
import { LIST_KINDS } from './lists';
import { MEDIA_KINDS, UNREAD_CONTENT } from './media';
import { Footnotes } from './notes';
import { PHRASE_KINDS } from './phrases';
import { QUOTE_KINDS } from './quotes';
import { Reader } from './reader';
import { TABLES } from './tables';

/** The kinds that shape plain text. Of those that an element may be, the first to accept it reads it. */
const TEXT_KINDS = [
  ...CONTROLS,
  PERMALINKS,
  ...FORMULA_KINDS,
  ...CODE_KINDS,
  TABLES,
  ...LIST_KINDS,
  ...PHRASE_KINDS,
  HEADINGS,
];

/** Reads the selection in full, and tells which live elements went into it. */
export function readArticleTree(selection: Selection): { tree: Tree; included: Set<Element> } {
  const footnotes = new Footnotes();
  const kinds = [...footnotes.kinds, ...TEXT_KINDS, ...MEDIA_KINDS, UNREAD_CONTENT, LINKS, ...QUOTE_KINDS];
  const included = new Set<Element>();
  const reader = new Reader(selection, indexKinds([...kinds, STYLED_CODE, ...EMPHASIS_KINDS]), included);
  const { blocks, notes } = footnotes.complete(reader.readRoot(), reader);
  const { title, headline } = selection;
  if (headline) reader.includeWhole(headline);
  return { tree: { title, blocks: underHeadline(title, blocks), notes }, included };
}

/** Reads only what plain text shows, which is quicker. Notes stay where the page has them. */
export function readPageTree(selection: Selection): Tree {
  const blocks = new Reader(selection, indexKinds([...TEXT_KINDS, UNREAD_CONTENT])).readRoot();
  return { title: selection.title, blocks: underHeadline(selection.title, blocks), notes: [] };
}
