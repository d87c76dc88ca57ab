// A paragraph's flat row of styled pieces as nested elements, with its text escaped.
import { escapeInline, inlineCode, linkDestination } from '~/lib/text/markdown-escape';
import { PLAIN, type Inline, type Style } from '../tree';
import { clearStrikeSigns } from './emphasis';
import { inlineFormula } from './formulas';
import { dataOf, element, type Rules } from './nodes';

/** Of styles that cover the same text, the earlier goes outside. */
const WRAPPERS = [
  ['strong', 'strong'],
  ['em', 'em'],
  ['strike', 's'],
  ['href', 'a'],
] as const;
type Wrapper = (typeof WRAPPERS)[number];

/** An address that reads the same between angle brackets, where parsers decode some others. */
const PLAIN_ADDRESS = /^https?:\/\/(?!.*(xn--|&\w+;))[\w./:?=&#~+,-]+$/;

interface Paragraph {
  isInCell: boolean;
  loneDollar: boolean;
}

function countDollars(content: Inline[]): number {
  let count = 0;
  for (const inline of content) {
    if (inline.kind === 'text') count += inline.text.split('$', 3).length - 1;
    else if (inline.kind === 'script') count += countDollars(inline.content);
    else if (inline.kind === 'formula') count += 2;
    if (inline.style.href?.includes('$')) count++;
  }
  return count;
}

/** The style, not yet open, that reaches furthest from `from`. It never ends inside a link. */
function widestWrapper(content: Inline[], from: number, open: Style): { wrapper: Wrapper; to: number } | null {
  const { style } = content[from] as Inline;
  let widest: { wrapper: Wrapper; to: number } | null = null;
  for (const wrapper of WRAPPERS) {
    const [name] = wrapper;
    if (!style[name] || open[name]) continue;
    let to = from + 1;
    while (content[to]?.style[name] === style[name]) to++;
    const link = !open.href && name !== 'href' && content[to]?.style.href;
    while (link && to > from && content[to - 1]?.style.href === link) to--;
    while (to > from && isBlank(content[to - 1] as Inline)) to--;
    if (to > (widest?.to ?? from)) widest = { wrapper, to };
  }
  return widest;
}

const isBlank = (inline: Inline): boolean => inline.kind === 'break' || (inline.kind === 'text' && !inline.text.trim());

/** In a cell, parsers disagree about a pipe after a backslash in code, so there the pipe stands between two spans. */
function codeNodes(code: string, { isInCell }: Paragraph): (Node | string)[] {
  const pieces = isInCell ? code.replaceAll('\\|', '\\\n').split('\n') : [code];
  return pieces.flatMap((piece, index) => [...(index ? ['|'] : []), ...(piece ? [element('code', [piece])] : [])]);
}

function leafNode(inline: Exclude<Inline, { kind: 'text' }>, open: Style, paragraph: Paragraph): Node | string {
  const name = (text: string): string => escapeInline(text, { isLast: true });
  switch (inline.kind) {
    case 'break':
      return element('br', []);
    case 'script':
      return element(inline.tag, nest(inline.content, open, paragraph));
    case 'formula':
      return inlineFormula(inline.tex, paragraph.isInCell);
    case 'picture':
      return `![${name(inline.alt)}](${linkDestination(inline.src)})`;
    case 'player':
      return element('a', [name(inline.name)], { href: inline.href });
    case 'mark':
      return `[^${inline.note.key}]`;
  }
}

function wrapped([name, tag]: Wrapper, content: Inline[], open: Style, paragraph: Paragraph): Node | string {
  const [first] = content as [Inline];
  const { href } = first.style;
  const isBare = content.length === 1 && first.kind === 'text' && first.text === href && !first.style.code;
  if (name === 'href' && isBare && PLAIN_ADDRESS.test(first.text)) return `<${href}>`;
  const children = nest(content, { ...open, [name]: first.style[name] }, paragraph);
  return element(tag, children, name === 'href' ? { href: href ?? '' } : {});
}

function nest(content: Inline[], open: Style, paragraph: Paragraph): (Node | string)[] {
  const nodes: (Node | string)[] = [];
  for (let index = 0; index < content.length;) {
    const inline = content[index] as Inline;
    const isBare = (piece: Inline | undefined): piece is Inline & { kind: 'text' } =>
      piece?.kind === 'text' &&
      piece.style.code === inline.style.code &&
      WRAPPERS.every(([name]) => !piece.style[name] || open[name]);
    const widest = inline.style === PLAIN || isBlank(inline) ? null : widestWrapper(content, index, open);
    if (widest) {
      nodes.push(wrapped(widest.wrapper, content.slice(index, widest.to), open, paragraph));
      index = widest.to;
    } else if (inline.kind !== 'text') {
      nodes.push(leafNode(inline, open, paragraph));
      index++;
    } else {
      const followsMark = content[index - 1]?.kind === 'mark';
      let { text } = inline;
      for (let next = content[++index]; isBare(next); next = content[++index]) text += next.text;
      if (inline.style.code && text.trim()) {
        nodes.push(...codeNodes(text, paragraph));
        continue;
      }
      const isLast = (content[index]?.kind ?? 'break') === 'break';
      const escaped = escapeInline(text, { isLast, loneDollar: paragraph.loneDollar });
      // After a mark, these would make a link or a definition of it.
      nodes.push(
        followsMark && (text[0] === '(' || (text[0] === ':' && nodes.length === 1)) ? `\\${escaped}` : escaped,
      );
    }
  }
  clearStrikeSigns(nodes);
  return nodes;
}

export function inlineNodes(content: Inline[], isInCell = false): (Node | string)[] {
  return nest(content, PLAIN, { isInCell, loneDollar: countDollars(content) < 2 });
}

export const INLINE_RULES: Rules = {
  link: {
    filter: 'a',
    replacement(content, node) {
      // Notes apps take doubled brackets for a link of their own.
      const name = content.replace(/^\[([^[\]]*)\]$/, '\\[$1\\]');
      return `[${name}](${linkDestination(dataOf(node, 'href'))})`;
    },
  },
  code: { filter: 'code', replacement: (content) => inlineCode(content) },
  script: {
    filter: ['sup', 'sub'],
    replacement: (content, { localName }) => `<${localName}>${content}</${localName}>`,
  },
  lineBreak: { filter: 'br', replacement: () => '  \n' },
};
