// Quotations, callouts, which Markdown sets off in the same way, and stanzas.
import type { Block } from '../tree';
import { asLines } from './flatten';
import { names, readAs, type Kind } from './kind';
import { isInline } from './layout';
import type { Reader } from './reader';

const CALLOUTS = names(`admonition admonitionblock theme-admonition callout kg-callout-card alert markdown-alert notice
  notecard custom-block starlight-aside`);

function readQuote(element: Element, reader: Reader, unwrap: (blocks: Block[]) => Block[]): boolean {
  if (!reader.canNest) return false;
  const blocks = unwrap(reader.blocksIn(element));
  if (blocks.length) reader.flow.addBlock({ kind: 'quote', blocks });
  else reader.flow.finish();
  return true;
}

/** A callout's wrapper and its box often both bear the name. */
function withoutInnerBox(blocks: Block[]): Block[] {
  const [first] = blocks;
  return blocks.length === 1 && first?.kind === 'quote' ? first.blocks : blocks;
}

/** A stanza with a block for each line is one paragraph. */
function readStanza(element: Element, reader: Reader): boolean {
  if (!reader.canNest || isInline(element)) return false;
  const blocks = reader.blocksIn(element);
  const isLine = (block: Block): boolean =>
    block.kind === 'paragraph' && block.content.every(({ kind }) => kind !== 'break');
  if (blocks.length && blocks.every(isLine)) reader.flow.addBlock({ kind: 'paragraph', content: asLines(blocks) });
  else blocks.forEach((block) => reader.flow.addBlock(block));
  return true;
}

export const QUOTE_KINDS: Kind[] = [
  { tags: ['blockquote'], read: (element, reader) => readQuote(element, reader, (blocks) => blocks) },
  { classes: names('stanza strophe estrofa strofa linegroup line-group'), read: readStanza },
  {
    tags: ['aside'],
    roles: ['note', 'doc-tip', 'doc-notice'],
    classes: CALLOUTS,
    read: (element, reader) =>
      !isInline(element) && !element.querySelector('h1, h2') && readQuote(element, reader, withoutInnerBox),
  },
  {
    classes: CALLOUTS.flatMap((name) => [`${name}-title`, `${name}__title`, `${name}-heading`]),
    read: readAs({ strong: true }),
  },
];
