// Quotations, and callouts, which Markdown sets off in the same way.
import type { Block } from '../tree';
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

export const QUOTE_KINDS: Kind[] = [
  { tags: ['blockquote'], read: (element, reader) => readQuote(element, reader, (blocks) => blocks) },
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
