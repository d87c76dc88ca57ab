// One paragraph's Markdown. It is written whole, because its escapes and signs depend on their neighbours, which a
// turndown rule can't see.
import { escapeInline, inlineCode, linkDestination } from '~/lib/text/markdown-escape';
import { PLAIN, type InlineNode, type Style } from '../tree';
import { emphasised, joinWithEmphasis, type Emphasis } from './emphasis';
import { inlineFormula } from './formulas';

/** Of styles that cover the same text, the earlier goes outside. */
const WRAPPERS = ['strong', 'em', 'strike', 'href'] as const;
type Wrapper = (typeof WRAPPERS)[number];

/** An address that reads the same between angle brackets, where parsers decode some others. */
const PLAIN_ADDRESS = /^https?:\/\/(?!.*xn--)[\w./:?=&#~+,-]+$/;

interface Paragraph {
  isInCell: boolean;
  loneDollar: boolean;
}

function countDollars(content: InlineNode[]): number {
  let count = 0;
  for (const inline of content) {
    if (inline.kind === 'text' && inline.text.includes('$')) count += inline.text.split('$', 3).length - 1;
    else if (inline.kind === 'script') count += countDollars(inline.content);
    else if (inline.kind === 'picture' && (inline.alt + inline.src).includes('$')) count += 2;
    else if (inline.kind === 'formula' || inline.kind === 'player') count += 2;
    if (inline.style.href?.includes('$')) count++;
  }
  return count;
}

const opensNothing = (style: Style, open: Style): boolean =>
  style === PLAIN || WRAPPERS.every((name) => !style[name] || open[name]);

/** The style, not yet open, that reaches furthest from `from`. It never ends inside a link. */
function widestWrapper(content: InlineNode[], from: number, open: Style): { name: Wrapper; to: number } | null {
  const { style } = content[from] as InlineNode;
  let widest: { name: Wrapper; to: number } | null = null;
  for (const name of WRAPPERS) {
    if (!style[name] || open[name]) continue;
    let to = from + 1;
    while (content[to]?.style[name] === style[name]) to++;
    const link = !open.href && name !== 'href' && content[to]?.style.href;
    while (link && to > from && content[to - 1]?.style.href === link) to--;
    if (to > (widest?.to ?? from)) widest = { name, to };
  }
  return widest;
}

/** Notes apps take doubled brackets for a link of their own. */
function link(name: string, href: string): string {
  const safe = name[0] === '[' ? name.replace(/^\[([^[\]]*)\]$/, '\\[$1\\]') : name;
  return `[${safe}](${linkDestination(href)})`;
}

/** In a cell, parsers disagree about a pipe after a backslash in code, so there the pipe stands between two spans. */
function codeMarkdown(code: string, { isInCell }: Paragraph): string {
  if (!isInCell) return inlineCode(code);
  const pieces = code.replaceAll('\\|', '\\\n').split('\n');
  return pieces.map((piece) => piece && inlineCode(piece)).join('|');
}

function leafMarkdown(inline: Exclude<InlineNode, { kind: 'text' }>, open: Style, paragraph: Paragraph): string {
  switch (inline.kind) {
    case 'break':
      return paragraph.isInCell ? '<br>' : '  \n';
    case 'script':
      return `<${inline.tag}>${nest(inline.content, open, paragraph)}</${inline.tag}>`;
    case 'formula':
      return inlineFormula(inline.tex, paragraph.isInCell);
    case 'picture':
      return `!${link(escapeInline(inline.alt, { isLast: true }), inline.src)}`;
    case 'player':
      return link(escapeInline(inline.name, { isLast: true }), inline.href);
    case 'mark':
      return `[^${inline.note.key}]`;
  }
}

function wrapped(name: Wrapper, content: InlineNode[], open: Style, paragraph: Paragraph): (string | Emphasis)[] {
  const first = content[0] as InlineNode;
  const { href, code } = first.style;
  const showsAddress = content.length === 1 && first.kind === 'text' && first.text === href && !code;
  if (name === 'href' && showsAddress && PLAIN_ADDRESS.test(first.text)) return [`<${href}>`];
  const markdown = nest(content, { ...open, [name]: first.style[name] }, paragraph);
  return name === 'href' ? [link(markdown, href ?? '')] : emphasised(name, markdown);
}

function textMarkdown(
  text: string,
  content: InlineNode[],
  from: number,
  to: number,
  { loneDollar }: Paragraph,
): string {
  const escaped = escapeInline(text, { isLast: (content[to]?.kind ?? 'break') === 'break', loneDollar });
  if (content[from - 1]?.kind !== 'mark') return escaped;
  // After a mark, these would make a link or a definition of it.
  const opensLine = (content[from - 2]?.kind ?? 'break') === 'break';
  return text[0] === '(' || (text[0] === ':' && opensLine) ? `\\${escaped}` : escaped;
}

function nest(content: InlineNode[], open: Style, paragraph: Paragraph): string {
  const pieces: (string | Emphasis)[] = [];
  for (let from = 0, to = 1; from < content.length; from = to++) {
    const inline = content[from] as InlineNode;
    const widest = opensNothing(inline.style, open) ? null : widestWrapper(content, from, open);
    if (widest) {
      to = widest.to;
      pieces.push(...wrapped(widest.name, content.slice(from, to), open, paragraph));
    } else if (inline.kind === 'text') {
      let { text } = inline;
      const { code } = inline.style;
      for (let next = content[to]; next?.kind === 'text'; next = content[++to]) {
        if (next.style.code !== code || !opensNothing(next.style, open)) break;
        text += next.text;
      }
      pieces.push(
        code && text !== ' ' ? codeMarkdown(text, paragraph) : textMarkdown(text, content, from, to, paragraph),
      );
    } else {
      pieces.push(leafMarkdown(inline, open, paragraph));
    }
  }
  return joinWithEmphasis(pieces, open);
}

export function inlineMarkdown(content: InlineNode[], isInCell = false): string {
  return nest(content, PLAIN, { isInCell, loneDollar: countDollars(content) < 2 });
}
