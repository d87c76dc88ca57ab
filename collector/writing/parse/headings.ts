import { collapseSpaces } from '~/lib/text/spaces';
import { inlineText } from '../plain-text';
import type { BlockNode, HeadingNode, InlineNode } from '../tree';
import { asOneLine, withoutBold } from './flatten';
import type { ElementRule } from './parser';

/** A longer one is body text in a heading's tag, or a tag that was never closed. */
const LONGEST_HEADING = 300;
const DEEPEST_LEVEL = 6;

function levelOf(element: Element): number {
  const level = parseInt(element.getAttribute('aria-level') ?? element.localName.slice(1), 10);
  return level >= 1 ? Math.min(level, DEEPEST_LEVEL) : 2;
}

function withoutSelfLinks(content: InlineNode[]): InlineNode[] {
  if (!content.some(({ style }) => style.href?.includes('#'))) return content;
  const here = `${location.href.replace(/#.*/, '')}#`;
  return content.map((inline) =>
    inline.style.href?.startsWith(here) ? { ...inline, style: { ...inline.style, href: null } } : inline,
  );
}

/** A "copy link" control that only its style gives away: it takes clicks or waits for the pointer, unlike the heading. */
function scriptedControlIn(heading: Element): Element | null {
  const last = heading.lastElementChild;
  if (last?.localName !== 'span' || !last.previousSibling?.textContent?.trim()) return null;
  const [own, around] = [getComputedStyle(last), getComputedStyle(last.previousElementSibling ?? heading)];
  const isControl =
    (own.cursor === 'pointer' && around.cursor !== 'pointer') || (own.opacity === '0' && around.opacity !== '0');
  return isControl ? last : null;
}

export const HEADINGS: ElementRule = {
  tags: ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'],
  roles: ['heading'],
  read(element, parser) {
    if (!parser.canNest) return false;
    const control = scriptedControlIn(element);
    if (control) parser.consumed.set(control, null);
    const blocks = parser.blocksIn(element);
    const fits = (part: BlockNode[]): boolean =>
      part.every(({ kind }) => kind === 'paragraph' || kind === 'heading') &&
      inlineText(asOneLine(part)).length <= LONGEST_HEADING;
    const named = [blocks, blocks.slice(0, 1)].find(fits) ?? [];
    const content = withoutSelfLinks(withoutBold(asOneLine(named)));
    if (inlineText(content)) {
      parser.lastHeading = { kind: 'heading', level: levelOf(element), content };
      parser.flow.addBlock(parser.lastHeading);
      blocks.splice(0, named.length);
    }
    parser.flow.finish();
    for (const block of blocks) parser.flow.addBlock(block);
    return true;
  },
};

/** Fits a body under its headline: the title isn't repeated, and no other heading is at the top level. */
export function underHeadline(title: string, blocks: BlockNode[]): BlockNode[] {
  const name = collapseSpaces(title);
  const repeatsTitle = (block: BlockNode, index: number): boolean =>
    (block.kind === 'heading' ? index < 3 : block.kind === 'paragraph' && index === 0) &&
    'content' in block &&
    block.content.every(({ kind }) => kind === 'text') &&
    inlineText(block.content) === name;
  const body = blocks.filter((block, index) => !repeatsTitle(block, index));
  while (body[0]?.kind === 'rule') body.shift();
  while (body.at(-1)?.kind === 'rule') body.pop();
  const headings = body.filter((block): block is HeadingNode => block.kind === 'heading');
  if (headings.some(({ level }) => level === 1)) {
    for (const heading of headings) heading.level = Math.min(heading.level + 1, DEEPEST_LEVEL);
  }
  return body;
}
