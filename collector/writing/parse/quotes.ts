// Quotations, callouts, which Markdown sets off in the same way, and stanzas.
import { names } from '../../dom/attributes';
import type { BlockNode } from '../tree';
import { asLines } from './flatten';
import { readAs } from './element-rules';
import { isInline } from './layout';
import type { ElementRule, Parser } from './parser';

const CALLOUTS = names(`admonition admonitionblock theme-admonition callout kg-callout-card alert markdown-alert notice
  notecard custom-block starlight-aside`);

function readQuote(element: Element, parser: Parser, unwrap: (blocks: BlockNode[]) => BlockNode[]): boolean {
  if (!parser.canNest) return false;
  const blocks = unwrap(parser.blocksIn(element));
  if (blocks.length) parser.flow.addBlock({ kind: 'quote', blocks });
  else parser.flow.finish();
  return true;
}

/** The content of a lone quotation. A callout's wrapper and its box often both have the class. */
export function unwrapQuote(blocks: BlockNode[]): BlockNode[] {
  const [first] = blocks;
  return blocks.length === 1 && first?.kind === 'quote' ? first.blocks : blocks;
}

/** A stanza with a block for each line is one paragraph. */
function readStanza(element: Element, parser: Parser): boolean {
  if (!parser.canNest || isInline(element)) return false;
  const blocks = parser.blocksIn(element);
  const isLine = (block: BlockNode): boolean =>
    block.kind === 'paragraph' && block.content.every(({ kind }) => kind !== 'break');
  if (blocks.length && blocks.every(isLine)) parser.flow.addBlock({ kind: 'paragraph', content: asLines(blocks) });
  else blocks.forEach((block) => parser.flow.addBlock(block));
  return true;
}

export const QUOTE_RULES: ElementRule[] = [
  { tags: ['blockquote'], read: (element, parser) => readQuote(element, parser, (blocks) => blocks) },
  { classes: names('stanza strophe estrofa strofa linegroup line-group'), read: readStanza },
  {
    tags: ['aside'],
    roles: ['note', 'doc-tip', 'doc-notice'],
    classes: CALLOUTS,
    read: (element, parser) =>
      !isInline(element) && !element.querySelector('h1, h2') && readQuote(element, parser, unwrapQuote),
  },
  {
    classes: CALLOUTS.flatMap((name) => [`${name}-title`, `${name}__title`, `${name}-heading`]),
    read: readAs({ strong: true }),
  },
];
