import type { Selection } from '../../article/selection';
import type { Tree } from '../tree';
import { CODE_KINDS, STYLED_CODE } from './code';
import { CONTROLS, FORM_FIELDS } from './controls';
import { EMPHASIS_KINDS } from './emphasis';
import { FORMULA_KINDS } from './formulas';
import { HEADINGS, underHeadline } from './headings';
import { indexByTag, indexKinds } from './kind';
import { LINKS } from './links';
import { LISTS, TYPED_ITEMS } from './lists';
import { MEDIA_KINDS, UNREAD_CONTENT } from './media';
import { Footnotes } from './notes';
import { PHRASE_KINDS } from './phrases';
import { QUOTE_KINDS } from './quotes';
import { Reader, type ReadWhole } from './reader';
import { TABLES } from './tables';

/** The kinds without which plain text would be wrong. */
const TEXT_KINDS = [FORM_FIELDS, ...FORMULA_KINDS, ...CODE_KINDS, TABLES, LISTS, TYPED_ITEMS, ...PHRASE_KINDS];
const FINER_KINDS = [HEADINGS, ...MEDIA_KINDS, UNREAD_CONTENT, LINKS, ...QUOTE_KINDS, STYLED_CODE, ...EMPHASIS_KINDS];

export interface ReadTree {
  tree: Tree;
  /** The live elements that went into the tree. */
  included: Set<Element>;
  /** What came of each block element from which nothing was left out. */
  readWhole: ReadWhole;
}

/** Of the kinds that an element may be, the first to accept it reads it. */
export function readArticleTree(selection: Selection): ReadTree {
  const footnotes = new Footnotes();
  const included = new Set<Element>();
  const readWhole: ReadWhole = new Map();
  const kinds = indexKinds([...footnotes.kinds, ...CONTROLS, ...TEXT_KINDS, ...FINER_KINDS]);
  const reader = new Reader(selection, kinds, readWhole, included);
  const { blocks, notes } = footnotes.complete(reader.readRoot(), reader);
  const { title, headline } = selection;
  if (headline) reader.includeWhole(headline);
  return { tree: { title, blocks: underHeadline(title, blocks), notes }, included, readWhole };
}

/** Reads the rest of the page around what the article has read, and only for its text. Notes stay where they are. */
export function readPageTree(page: Selection, readWhole: ReadWhole): Tree {
  const blocks = new Reader(page, indexByTag([...TEXT_KINDS, UNREAD_CONTENT]), readWhole).readRoot();
  return { title: page.title, blocks: underHeadline(page.title, blocks), notes: [] };
}
