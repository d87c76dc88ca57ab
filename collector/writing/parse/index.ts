import type { Selection } from '../../article/selection';
import type { Tree } from '../tree';
import { CODE_RULES, STYLED_CODE } from './code';
import { CONTROLS, FORM_FIELDS } from './controls';
import { EMPHASIS_RULES } from './emphasis';
import { FORMULA_RULES } from './formulas';
import { HEADINGS, underHeadline } from './headings';
import { indexByTag, indexRules } from './element-rules';
import { LINKS } from './links';
import { LISTS, WORD_LIST_ITEMS } from './lists';
import { FALLBACK_CONTENT, FRAMES, MEDIA_RULES, VIDEO_PLACEHOLDERS } from './media';
import { Footnotes } from './notes';
import { panelRules } from './panels';
import { PHRASE_RULES } from './phrases';
import { QUOTE_RULES } from './quotes';
import { Parser, type BlockCache, type RuleLookup } from './parser';
import { TABLES } from './tables';
import { bylineBlocks, threadRules } from './threads';

/** The rules without which plain text would be wrong. */
const TEXT_RULES = [
  FORM_FIELDS,
  FRAMES,
  ...FORMULA_RULES,
  ...CODE_RULES,
  TABLES,
  LISTS,
  WORD_LIST_ITEMS,
  ...PHRASE_RULES,
];
const MARKUP_RULES = [
  HEADINGS,
  ...MEDIA_RULES,
  FALLBACK_CONTENT,
  LINKS,
  ...QUOTE_RULES,
  STYLED_CODE,
  ...EMPHASIS_RULES,
];

export interface ParsedArticle {
  tree: Tree;
  /** The live elements that went into the tree. */
  included: Set<Element>;
  /** Lets `parseWholePage` skip what is already parsed. */
  cache: BlockCache;
}

/** The first rule that accepts an element reads it. */
export function parseArticle(selection: Selection): ParsedArticle {
  const footnotes = new Footnotes();
  const included = new Set<Element>();
  const cache: BlockCache = new Map();
  const rules = indexRules([...footnotes.rules, VIDEO_PLACEHOLDERS, ...CONTROLS, ...TEXT_RULES, ...MARKUP_RULES]);
  const { title, headline, thread, panels } = selection;
  const ownRules = new Map([...panels.flatMap(panelRules), ...(thread ? threadRules(thread) : [])]);
  const rulesFor: RuleLookup = (element) => {
    const own = ownRules.get(element);
    return own ? [own, ...rules(element)] : rules(element);
  };
  const parser = new Parser(selection, rulesFor, cache, included);
  if (thread?.opening) for (const block of bylineBlocks(thread.opening)) parser.flow.addBlock(block);
  const { blocks, notes } = footnotes.complete(parser.readRoot(), parser);
  if (headline) parser.includeWhole(headline);
  return { tree: { title, blocks: underHeadline(title, blocks), notes }, included, cache };
}

/** Reads the rest of the page around what the article has read, and only for its text. Notes stay where they are. */
export function parseWholePage(page: Selection, cache: BlockCache): Tree {
  const blocks = new Parser(page, indexByTag([...TEXT_RULES, FALLBACK_CONTENT]), cache).readRoot();
  return { title: page.title, blocks: underHeadline(page.title, blocks), notes: [] };
}
